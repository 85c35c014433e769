import {waitFor} from '@testing-library/react-native';
import {AxiosError} from 'axios';

import {DEMO_DIRECTOR_EMAIL} from '../../dev/demo/DirectorClient';
import {createEventViewQuery} from '../../src/queries/eventQueries';
import {readEventLookup} from '../../src/runtime/readEventLookup';
import {startAppRuntime} from '../../src/runtime/startAppRuntime';
import {getSession, setSession} from '../../src/store/sessionStore';
import {flushEventWrites} from '../../src/writes/flushEventWrites';
import {createTestDevice} from '../support/createTestDevice';
import {createServer, EVENT_ID} from '../support/fixtures';
import {createTeamWrite} from '../support/queuedWrites';

const CREATE_TEAM = 'POST /events/:id/teams';
const DUPLICATE_NAME = {code: 'duplicate_name', field: 'name', name: 'Lynx'};

let device;
let server;
let runtime;

beforeEach(async () => {
  server = createServer();
  device = await createTestDevice({server, isSignedIn: true});
  runtime = await startAppRuntime(device.services);
  await runtime.queryClient.prefetchQuery(
    createEventViewQuery(EVENT_ID, 'event'),
  );
});

afterEach(() => runtime.stop());

async function restartRuntime(serviceOverrides = {}) {
  runtime.stop();
  runtime = await startAppRuntime({...device.services, ...serviceOverrides});
}

function submitTeam(name, canShowRefusal = true) {
  return runtime.writeQueue.submitWrite(
    createTeamWrite(name),
    () => canShowRefusal,
  );
}

async function submitTeamsOffline(names) {
  device.setOnline(false);
  await Promise.all(names.map(name => submitTeam(name)));
}

async function reconnectDevice() {
  device.setOnline(true);
  await runtime.writeQueue.flush();
}

async function signInAs(email) {
  setSession({token: server.createToken(email), email});
  await runtime.writeQueue.flush();
}

const getQueuedWrites = () => runtime.writeQueue.store.getState().writes;
const getSentNames = () =>
  server.findRequests(CREATE_TEAM).map(({body}) => body.name);
const getShownNames = () =>
  readEventLookup(runtime, EVENT_ID).event.teams.map(({name}) => name);

describe('sending', () => {
  test('an online write resolves with the response', async () => {
    expect(await submitTeam('Lynx')).toMatchObject({
      status: 'sent',
      response: {name: 'Lynx'},
    });
  });

  test('a write is stored before it is sent', async () => {
    server.setResponse(CREATE_TEAM, device.services.database.queuedWrites.list);

    expect((await submitTeam('Lynx')).response).toHaveLength(1);
  });

  test('an unsent write appears in the cached view', async () => {
    await submitTeamsOffline(['Lynx']);

    expect(getShownNames()).toContain('Lynx');
  });

  test('an accepted write stays in the view before any refetch', async () => {
    await submitTeam('Lynx');

    expect(getQueuedWrites()).toEqual([]);
    expect(getShownNames()).toContain('Lynx');
  });

  test('offline writes survive a restart and replay in order, once', async () => {
    const names = Array.from({length: 40}, (_, index) => `Team ${index}`);
    await submitTeamsOffline(names);

    await restartRuntime();
    await reconnectDevice();

    expect(getSentNames()).toEqual(names);
  });

  test('a clock that moves backward does not reorder writes', async () => {
    await submitTeamsOffline(['Lynx']);
    await restartRuntime();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
    await submitTeamsOffline(['Otters']);
    clock.mockRestore();

    await reconnectDevice();

    expect(getSentNames()).toEqual(['Lynx', 'Otters']);
  });
});

describe('transient failures', () => {
  test.each([
    [429, {code: 'rate_limited', retryAfterSeconds: 1}],
    [503, {code: 'service_unavailable'}],
  ])('status %i is retried without user action', async (status, problem) => {
    const removeRefusal = server.setRefusal(CREATE_TEAM, status, problem);
    expect(await submitTeam('Lynx')).toEqual({status: 'queued'});

    removeRefusal();

    await waitFor(() => expect(getQueuedWrites()).toEqual([]));
  });

  test('a lost response is retried with the same idempotency key', async () => {
    const removeFailure = server.setResponse(CREATE_TEAM, () => {
      throw new AxiosError('Network Error');
    });
    await submitTeam('Lynx');
    removeFailure();

    await restartRuntime();
    await runtime.writeQueue.flush();

    const [first, second] = server.findRequests(CREATE_TEAM);
    expect(first.idempotencyKey).toEqual(expect.any(String));
    expect(second.idempotencyKey).toBe(first.idempotencyKey);
  });

  test('a captive portal page does not count as acceptance', async () => {
    await restartRuntime({
      httpAdapter: async config => ({
        config,
        status: 200,
        headers: {'content-type': 'text/html; charset=utf-8'},
        data: '<h1>Park Wi-Fi</h1>',
      }),
    });

    expect(await submitTeam('Lynx')).toEqual({status: 'queued'});
    expect(getQueuedWrites()).toHaveLength(1);
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    server.expireSessions();
    await submitTeam('Lynx');
  });

  test('signs the director out', () => {
    expect(getSession()).toBeNull();
  });

  test('resumes when the same director signs in', async () => {
    await signInAs(DEMO_DIRECTOR_EMAIL);

    expect(server.findRequests(CREATE_TEAM).at(-1).directorEmail).toBe(
      DEMO_DIRECTOR_EMAIL,
    );
  });

  test('neither sends nor shows the write to another director', async () => {
    await signInAs('other@example.com');

    expect(getSentNames()).toHaveLength(1);
    expect(getQueuedWrites()).toEqual([]);
  });
});

describe('an immediate refusal', () => {
  beforeEach(() => {
    server.setRefusal(CREATE_TEAM, 409, DUPLICATE_NAME);
  });

  test('goes to the form and leaves the queue', async () => {
    await expect(submitTeam('Lynx')).rejects.toMatchObject({field: 'name'});

    expect(getQueuedWrites()).toEqual([]);
  });

  test('stays in the queue when the form has closed', async () => {
    await submitTeam('Lynx', false);

    expect(getQueuedWrites()).toMatchObject([{refusal: DUPLICATE_NAME}]);
  });
});

describe('a refusal during replay', () => {
  let refusedWriteId;

  beforeEach(async () => {
    await submitTeamsOffline(['Lynx', 'Otters']);
    const removeRefusal = server.setRefusal(CREATE_TEAM, 409, DUPLICATE_NAME);
    await reconnectDevice();
    removeRefusal();
    refusedWriteId = getQueuedWrites()[0].id;
  });

  test('pauses the later writes, also after a restart', async () => {
    await restartRuntime();
    await runtime.writeQueue.flush();

    expect(getSentNames()).toEqual(['Lynx']);
  });

  test('removes only the refused write from the view', () => {
    expect(getShownNames()).toContain('Otters');
    expect(getShownNames()).not.toContain('Lynx');
  });

  test('blocks a request that needs the earlier writes', async () => {
    await expect(
      flushEventWrites(runtime.writeQueue, EVENT_ID),
    ).rejects.toMatchObject({problem: {code: 'unsent_writes'}});
  });

  test('discarding resumes the queue', async () => {
    await runtime.writeQueue.discardWrites([refusedWriteId]);

    await waitFor(() => expect(getSentNames()).toEqual(['Lynx', 'Otters']));
  });

  test('a correction is sent ahead of the later writes', async () => {
    runtime.writeQueue.setEditedWrite(refusedWriteId);

    await submitTeam('Lynx Blue');
    await runtime.writeQueue.flush();

    expect(getSentNames()).toEqual(['Lynx', 'Lynx Blue', 'Otters']);
  });

  test('a refused correction keeps the queue paused', async () => {
    server.setRefusal(CREATE_TEAM, 409, DUPLICATE_NAME);
    runtime.writeQueue.setEditedWrite(refusedWriteId);

    await expect(submitTeam('Lynx Blue')).rejects.toThrow('duplicate_name');
    await runtime.writeQueue.flush();

    expect(getSentNames()).toEqual(['Lynx', 'Lynx Blue']);
  });

  test('a second write does not replace an unsent correction', async () => {
    runtime.writeQueue.setEditedWrite(refusedWriteId);
    await submitTeamsOffline(['Lynx Blue']);
    await submitTeamsOffline(['Wolves']);

    await reconnectDevice();

    expect(getSentNames()).toEqual(['Lynx', 'Lynx Blue', 'Otters', 'Wolves']);
  });
});
