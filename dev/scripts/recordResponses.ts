/** Rewrites dev/memory/recording.json from the real server, on a temporary database. */
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import startTestServer from '../../e2e/support/startTestServer';
import type {OwnedEventList} from '../../src/services/generated/api';
import {getLocalDate} from '../../src/utils/dateFormat';
import {VENUE_TIME_ZONE} from '../demo/createEvent';
import type {DirectorClient} from '../demo/DirectorClient';
import {loadDemoEvents} from '../demo/loadDemoEvents';
import {PROJECT_ROOT} from './devServer';

/** The origin of `npm run dev:memory`, which replaces the temporary server's in links. */
const MEMORY_URL = 'http://localhost:8090';

/** Returns the `<name>` of each `GET /events/{id}/<name>` that answers with JSON. */
function listViewNames(): string[] {
  const {paths} = JSON.parse(
    readFileSync(path.join(PROJECT_ROOT, 'server/openapi.json'), 'utf8'),
  );
  return Object.keys(paths)
    .filter(
      route => paths[route].get?.responses[200]?.content?.['application/json'],
    )
    .flatMap(route => /\/events\/\{id\}\/([\w-]+)$/.exec(route)?.[1] ?? []);
}

async function fetchViews(
  {http}: DirectorClient,
  eventId: string,
): Promise<Record<string, unknown>> {
  const eventPath = `/events/${eventId}`;
  const views: Record<string, unknown> = {
    event: (await http.get(eventPath)).data,
  };
  for (const name of listViewNames()) {
    const response = await http.get(`${eventPath}/${name}`, {
      // Some views are refused in some event states.
      validateStatus: status => status < 500,
    });
    if (response.status === 200) {
      views[name] = response.data;
    }
  }
  return views;
}

async function recordResponses(): Promise<void> {
  const stopServer = await startTestServer();
  const serverUrl = process.env.E2E_SERVER_URL!;
  try {
    const director = await loadDemoEvents(serverUrl);
    const {data} = await director.http.get<OwnedEventList>('/me/events');
    const recording = {
      date: getLocalDate(Date.now(), VENUE_TIME_ZONE),
      presets: (await director.http.get('/presets')).data,
      events: await Promise.all(
        data.events.map(({id}) => fetchViews(director, id)),
      ),
    };
    writeFileSync(
      path.join(PROJECT_ROOT, 'dev/memory/recording.json'),
      JSON.stringify(recording).replaceAll(serverUrl, MEMORY_URL),
    );
  } finally {
    await stopServer();
  }
}

recordResponses();
