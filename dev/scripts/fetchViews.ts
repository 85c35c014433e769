import {readFileSync} from 'node:fs';
import path from 'node:path';

import type {DirectorClient} from '../demo/DirectorClient';
import type {StoredViews} from '../memory/EventStore';
import {PROJECT_ROOT} from './devServer';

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

export async function fetchViews(
  {http}: DirectorClient,
  eventId: string,
): Promise<StoredViews> {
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
  return views as StoredViews;
}
