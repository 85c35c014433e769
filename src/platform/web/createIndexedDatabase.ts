import {openDB, type IDBPDatabase, type IDBPObjectStore} from 'idb';

import {createProcessLock} from '../../database/createProcessLock';
import type {
  LocalDatabase,
  RunExclusively,
  Table,
} from '../../database/LocalDatabase';
import {ListenerSet} from '../../utils/ListenerSet';

const DATABASE_NAME = 'homestand';
const DATABASE_VERSION = 1;
const STORE_NAMES = [
  'cachedQueries',
  'queuedWrites',
  'storedValues',
  'follows',
  'inboxItems',
] as const;

type StoreName = (typeof STORE_NAMES)[number];
type WritableStore = IDBPObjectStore<
  unknown,
  [StoreName],
  StoreName,
  'readwrite'
>;

/**
 * Stores each row directly in IndexedDB. WatermelonDB's web adapter saves an in-memory snapshot
 * on a timer, so a reload loses recent rows and two tabs overwrite each other.
 */
export function createIndexedDatabase(): LocalDatabase {
  let connection: Promise<IDBPDatabase> | undefined;

  const getConnection = (): Promise<IDBPDatabase> =>
    (connection ??= openDB(DATABASE_NAME, DATABASE_VERSION, {
      upgrade(database) {
        for (const storeName of STORE_NAMES) {
          database.createObjectStore(storeName, {keyPath: 'id'});
        }
      },
      // The browser can close the connection of a suspended tab.
      terminated() {
        connection = undefined;
      },
    }));

  return {
    cachedQueries: createTable(getConnection, 'cachedQueries'),
    queuedWrites: createTable(getConnection, 'queuedWrites'),
    storedValues: createTable(getConnection, 'storedValues'),
    follows: createTable(getConnection, 'follows'),
    inboxItems: createTable(getConnection, 'inboxItems'),
    // The Web Locks API exists only on HTTPS and loopback origins.
    runExclusively: window.isSecureContext
      ? runWithWebLock
      : createProcessLock(),
  };
}

const runWithWebLock: RunExclusively = async (lockName, task) =>
  await navigator.locks.request(lockName, task);

function createTable<Row extends {id: string}>(
  getConnection: () => Promise<IDBPDatabase>,
  storeName: StoreName,
): Table<Row> {
  const listeners = new ListenerSet();
  const channel = new BroadcastChannel(`${DATABASE_NAME}/${storeName}`);
  channel.onmessage = () => listeners.emit();

  async function runTransaction(
    createRequests: (store: WritableStore) => Promise<unknown>[],
  ): Promise<void> {
    const transaction = (await getConnection()).transaction(
      storeName,
      'readwrite',
    );
    await Promise.all([...createRequests(transaction.store), transaction.done]);
    channel.postMessage(null);
    listeners.emit();
  }

  return {
    find: async id => (await getConnection()).get(storeName, id),
    list: async () => (await getConnection()).getAll(storeName),
    save: rows => runTransaction(store => rows.map(row => store.put(row))),
    remove: ids => runTransaction(store => ids.map(id => store.delete(id))),
    subscribe: listeners.subscribe,
  };
}
