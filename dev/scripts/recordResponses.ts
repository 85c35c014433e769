/** Rewrites dev/memory/recording.json from the real server, on a temporary database. */
import {writeFileSync} from 'node:fs';
import path from 'node:path';

import startTestServer from '../../e2e/support/startTestServer';
import type {
  DryRunView,
  EventView,
  OwnedEventList,
} from '../../src/services/generated/api';
import {getLocalDate} from '../../src/utils/dateFormat';
import {createEvent, VENUE_TIME_ZONE} from '../demo/createEvent';
import {DEMO_IMPORT_TEXT} from '../demo/demoDefinitions';
import type {DirectorClient} from '../demo/DirectorClient';
import {loadDemoEvents} from '../demo/loadDemoEvents';
import type {StoredViews} from '../memory/EventStore';
import {
  getExchangeKey,
  type RecordedExchange,
  type Recording,
} from '../memory/recordingFormat';
import {PROJECT_ROOT} from './devServer';
import {fetchViews} from './fetchViews';

/** The origin of `npm run dev:memory`, which replaces the temporary server's in links. */
const MEMORY_URL = 'http://localhost:8090';

async function recordBlankViews(
  director: DirectorClient,
): Promise<StoredViews> {
  const event = await createEvent(director, {divisions: [], lastStep: 'teams'});
  // The recorded slips belong to the recorded fields.
  const slips = {revision: event.revision, slips: []};
  return {...(await fetchViews(director, event.id)), slips};
}

/** Records the draft's team import, and its dry run and Apply both with and without that import. */
async function recordDraftExchanges(
  director: DirectorClient,
  eventId: string,
): Promise<RecordedExchange[]> {
  const {http} = director;
  const eventPath = `/events/${eventId}`;
  const exchanges: RecordedExchange[] = [];

  async function recordPost<Response>(
    action: string,
    body?: object,
  ): Promise<Response> {
    const url = `${eventPath}/${action}`;
    const {data: event} = await http.get<EventView>(eventPath);
    const {data: response} = await http.post<Response>(url, body);
    const views = await fetchViews(director, eventId);
    exchanges.push({
      key: getExchangeKey(event, `POST ${url}`, body),
      response,
      views: views.event.revision > event.revision ? views : undefined,
    });
    return response;
  }

  async function recordScheduling(): Promise<void> {
    const {planHash} = await recordPost<DryRunView>('dry-run');
    await recordPost('apply', {planHash});
    await recordPost('dry-run');
  }

  await recordScheduling();
  await http.delete(`${eventPath}/games`);
  await recordPost('import-preview', {text: DEMO_IMPORT_TEXT});
  await recordPost('import', {text: DEMO_IMPORT_TEXT, createsPools: true});
  await recordScheduling();
  return exchanges;
}

async function recordResponses(): Promise<void> {
  const stopServer = await startTestServer();
  const serverUrl = process.env.E2E_SERVER_URL!;
  try {
    const director = await loadDemoEvents(serverUrl);
    const {data} = await director.http.get<OwnedEventList>('/me/events');
    const draft = data.events.find(({state}) => state === 'draft')!;
    const recording: Recording = {
      date: getLocalDate(Date.now(), VENUE_TIME_ZONE),
      presets: (await director.http.get('/presets')).data,
      events: await Promise.all(
        data.events.map(({id}) => fetchViews(director, id)),
      ),
      blankViews: await recordBlankViews(director),
      exchanges: await recordDraftExchanges(director, draft.id),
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
