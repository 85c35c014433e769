import type {Query, QueryClient} from '@tanstack/react-query';

import type {Table} from '../database/LocalDatabase';
import {removeRows} from '../database/removeRows';
import type {CachedQueryRow} from '../database/rows';
import {isNotFoundError} from '../services/ApiError';
import {getSession, useSessionStore} from '../store/sessionStore';
import type {Unsubscribe} from '../utils/ListenerSet';

const MAX_ROW_AGE_MS = 30 * 24 * 60 * 60_000;
const CLEANUP_DELAY_MS = 10_000;

/**
 * Stores each response of a query with `meta.isPersisted`, and restores it while the first fetch
 * runs. A response fetched with a session can be private, so it is deleted when the session ends.
 */
export function persistQueries(
  queryClient: QueryClient,
  table: Table<CachedQueryRow>,
): Unsubscribe {
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(event => {
    const {query} = event;
    if (!query.meta?.isPersisted) {
      return;
    }
    if (event.type === 'added') {
      restoreQuery(query, table);
    } else if (event.type === 'updated' && event.action.type === 'success') {
      saveQuery(query, table);
    } else if (event.type === 'updated' && event.action.type === 'error') {
      if (isNotFoundError(event.action.error)) {
        query.setState({data: undefined, dataUpdatedAt: 0});
        table.remove([query.queryHash]);
      }
    }
  });

  const unsubscribeFromSession = useSessionStore.subscribe(
    (state, previousState) => {
      const previousEmail = previousState.session?.email;
      if (previousEmail && previousEmail !== state.session?.email) {
        queryClient.resetQueries();
        removeRows(table, row => row.directorEmail === previousEmail);
      }
    },
  );

  const cleanupTimer = setTimeout(
    () => removeRows(table, row => Date.now() - row.fetchedAt > MAX_ROW_AGE_MS),
    CLEANUP_DELAY_MS,
  );

  return () => {
    unsubscribeFromCache();
    unsubscribeFromSession();
    clearTimeout(cleanupTimer);
  };
}

async function restoreQuery(
  query: Query,
  table: Table<CachedQueryRow>,
): Promise<void> {
  const row = await table.find(query.queryHash);
  if (!row || query.state.data !== undefined) {
    return;
  }

  const isReadable =
    row.directorEmail === null || row.directorEmail === getSession()?.email;
  if (isReadable && !isNotFoundError(query.state.error)) {
    query.setState({
      data: JSON.parse(row.json),
      dataUpdatedAt: row.fetchedAt,
      isInvalidated: true,
      status: query.state.error ? 'error' : 'success',
    });
  }
}

function saveQuery(query: Query, table: Table<CachedQueryRow>): Promise<void> {
  return table.save([
    {
      id: query.queryHash,
      json: JSON.stringify(query.state.data),
      fetchedAt: query.state.dataUpdatedAt,
      directorEmail: getSession()?.email ?? null,
    },
  ]);
}
