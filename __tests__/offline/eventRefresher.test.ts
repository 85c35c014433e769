import {QueryObserver} from '@tanstack/react-query';

import {createQueryClient} from '../../src/queries/createQueryClient';
import {createEventViewQuery} from '../../src/queries/eventQueries';
import {EventRefresher} from '../../src/queries/EventRefresher';

/** Observes a schedule at revision 1 whose server answers after `latencyMs`. */
function observeSchedule({latencyMs = 10, isVisible = true} = {}) {
  const queryClient = createQueryClient();
  const refresher = new EventRefresher(queryClient);
  const server = {revision: 1};
  const fetchSchedule = jest.fn(() => {
    const view = {revision: server.revision};
    return new Promise(resolve => setTimeout(resolve, latencyMs, view));
  });
  const observer = new QueryObserver(queryClient, {
    ...createEventViewQuery('event-1', 'schedule'),
    queryFn: fetchSchedule,
    initialData: {revision: 1},
    enabled: isVisible,
  });
  observer.subscribe(() => {});

  return {
    server,
    fetchSchedule,
    getShownRevision: () => observer.getCurrentResult().data.revision,
    reportRevision: revision => refresher.refreshEvent('event-1', revision),
  };
}

async function publishRevisions(schedule, revisionCount, intervalMs) {
  for (let index = 0; index < revisionCount; index++) {
    schedule.reportRevision(++schedule.server.revision);
    await jest.advanceTimersByTimeAsync(intervalMs);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a burst of revisions causes one request a second', async () => {
  const schedule = observeSchedule();

  await publishRevisions(schedule, 29, 100);

  expect(schedule.fetchSchedule).toHaveBeenCalledTimes(3);
});

test.each([10, 3000])(
  'the view reaches the last revision of a burst at a latency of %i ms',
  async latencyMs => {
    const schedule = observeSchedule({latencyMs});

    await publishRevisions(schedule, 29, 100);
    await jest.advanceTimersByTimeAsync(2 * latencyMs + 1000);

    expect(schedule.getShownRevision()).toBe(30);
  },
);

test('a heartbeat with the current revision causes no request', async () => {
  const schedule = observeSchedule();

  schedule.reportRevision(1);
  await jest.advanceTimersByTimeAsync(5000);

  expect(schedule.fetchSchedule).not.toHaveBeenCalled();
});

test('a response from a lagging instance is fetched again', async () => {
  const schedule = observeSchedule();

  schedule.reportRevision(2);
  await jest.advanceTimersByTimeAsync(500);
  schedule.server.revision = 2;
  await jest.advanceTimersByTimeAsync(1000);

  expect(schedule.getShownRevision()).toBe(2);
});

test('a hidden view is not fetched', async () => {
  const schedule = observeSchedule({isVisible: false});

  await publishRevisions(schedule, 1, 5000);

  expect(schedule.fetchSchedule).not.toHaveBeenCalled();
});
