import {waitFor} from '@testing-library/react-native';

import {createServerPushGateway} from '../../src/push/ServerPushGateway';
import {startAppRuntime} from '../../src/runtime/startAppRuntime';
import {createTestDevice} from '../support/createTestDevice';
import {createServer, EVENT_CODE, EVENT_ID} from '../support/fixtures';
import {createMoveNotification} from './fixtures';

const FOLLOW_ROUTE = 'PUT /teams/:id/follows/:deviceId';
const FEED_ROUTE = 'GET /events/:id/notifications';

let runtime;
afterEach(() => runtime.stop());

async function startDevice(feedOverrides = {}) {
  const server = createServer();
  server.setResponse(FOLLOW_ROUTE, {eventId: EVENT_ID, revision: 4});
  server.setResponse(FEED_ROUTE, {
    revision: 7,
    eventCode: EVENT_CODE,
    eventState: 'in_progress',
    timeZone: 'America/Chicago',
    notifications: [createMoveNotification()],
    ...feedOverrides,
  });
  const device = await createTestDevice({
    server,
    services: {createPushGateway: createServerPushGateway},
  });
  runtime = await startAppRuntime(device.services);
  const [[runBackgroundFetch]] =
    device.services.backgroundFetch.registerTask.mock.calls;
  return {...device, runBackgroundFetch};
}

async function startFollowingDevice(feedOverrides = {}) {
  const device = await startDevice(feedOverrides);
  await runtime.followList.followTeam(EVENT_ID, 'hawks');
  await waitFor(() =>
    expect(device.server.findRequests(FOLLOW_ROUTE)).toHaveLength(1),
  );
  await device.services.database.runExclusively('follows', async () => {});
  return device;
}

test('background fetch alerts about a missed move', async () => {
  const {services, runBackgroundFetch} = await startFollowingDevice();

  await runBackgroundFetch();

  expect(services.alerts.showAlert).toHaveBeenCalledTimes(1);
});

test('each read starts at the revision of the previous one', async () => {
  const {server, runBackgroundFetch} = await startFollowingDevice();

  await runBackgroundFetch();
  await runBackgroundFetch();

  expect(server.findRequests(FEED_ROUTE).map(({query}) => query.after)).toEqual(
    [4, 7],
  );
});

test('a failed read keeps the cursor', async () => {
  const {server, runBackgroundFetch} = await startFollowingDevice();
  const restoreFeed = server.setRefusal(FEED_ROUTE, 503, {
    code: 'service_unavailable',
  });

  await runBackgroundFetch();
  restoreFeed();
  await runBackgroundFetch();

  expect(server.findRequests(FEED_ROUTE).map(({query}) => query.after)).toEqual(
    [4, 4],
  );
});

test('a repeated registration keeps the cursor', async () => {
  const {server, services, runBackgroundFetch} = await startFollowingDevice();
  const gateway = createServerPushGateway(services, runtime.eventSockets);
  server.setResponse(FOLLOW_ROUTE, {eventId: EVENT_ID, revision: 6});

  await gateway.register('device-1', 'hawks');
  await runBackgroundFetch();

  expect(server.findRequests(FEED_ROUTE)[0].query.after).toBe(4);
});

test('a complete event is not read again', async () => {
  const {server, runBackgroundFetch} = await startFollowingDevice({
    eventState: 'complete',
  });

  await runBackgroundFetch();
  await runBackgroundFetch();

  expect(server.findRequests(FEED_ROUTE)).toHaveLength(1);
});

test('a follow made offline is registered after reconnecting', async () => {
  const {server, setOnline} = await startDevice();
  setOnline(false);
  await runtime.followList.followTeam(EVENT_ID, 'hawks');

  setOnline(true);

  await waitFor(() =>
    expect(server.findRequests(FOLLOW_ROUTE)).toHaveLength(1),
  );
});
