import type {Unsubscribe} from '../utils/ListenerSet';
import type {
  CachedQueryRow,
  FollowRow,
  InboxItemRow,
  QueuedWriteRow,
  StoredValueRow,
} from './rows';

export interface Table<Row extends {id: string}> {
  find: (id: string) => Promise<Row | undefined>;
  /** Returns every row, in no particular order. */
  list: () => Promise<Row[]>;
  /** Inserts or replaces `rows` in one transaction, which is durable when the promise resolves. */
  save: (rows: Row[]) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  /** Calls `listener` after each change, including one made by another browser tab. */
  subscribe: (listener: () => void) => Unsubscribe;
}

/** On-device storage: WatermelonDB on a phone, IndexedDB in a browser. */
export interface LocalDatabase {
  cachedQueries: Table<CachedQueryRow>;
  queuedWrites: Table<QueuedWriteRow>;
  storedValues: Table<StoredValueRow>;
  follows: Table<FollowRow>;
  inboxItems: Table<InboxItemRow>;
  runExclusively: RunExclusively;
}

/** Runs `task` after every earlier task with the same `lockName`, in any browser tab. Not reentrant. */
export type RunExclusively = <Result>(
  lockName: string,
  task: () => Promise<Result>,
) => Promise<Result>;
