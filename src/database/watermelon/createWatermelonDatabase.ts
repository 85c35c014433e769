import {Database, Q, type Collection} from '@nozbe/watermelondb';
import type {DatabaseAdapter} from '@nozbe/watermelondb/adapters/type';

import {ListenerSet} from '../../utils/ListenerSet';
import {createProcessLock} from '../createProcessLock';
import type {LocalDatabase, Table} from '../LocalDatabase';
import {
  CachedQuery,
  Follow,
  InboxItem,
  QueuedWrite,
  StoredValue,
  type RowModel,
} from './models';

export function createWatermelonDatabase(
  adapter: DatabaseAdapter,
): LocalDatabase {
  const database = new Database({
    adapter,
    modelClasses: [CachedQuery, QueuedWrite, StoredValue, Follow, InboxItem],
  });

  return {
    cachedQueries: createTable(database.get(CachedQuery.table)),
    queuedWrites: createTable(database.get(QueuedWrite.table)),
    storedValues: createTable(database.get(StoredValue.table)),
    follows: createTable(database.get(Follow.table)),
    inboxItems: createTable(database.get(InboxItem.table)),
    runExclusively: createProcessLock(),
  };
}

function createTable<Row extends {id: string}>(
  collection: Collection<RowModel<Row>>,
): Table<Row> {
  const {database} = collection;
  const listeners = new ListenerSet();

  const fetchRecords = (ids: string[]): Promise<RowModel<Row>[]> =>
    collection.query(Q.where('id', Q.oneOf(ids))).fetch();

  async function upsertRows(rows: Row[]): Promise<void> {
    const rowsById = new Map(rows.map(row => [row.id, row]));
    const records = await fetchRecords([...rowsById.keys()]);
    const recordsById = new Map(records.map(record => [record.id, record]));

    await database.batch(
      [...rowsById.values()].map(
        ({id, ...fields}) =>
          recordsById
            .get(id)
            ?.prepareUpdate(record => Object.assign(record, fields)) ??
          collection.prepareCreate(record => {
            // WatermelonDB documents `_raw.id` as the way to choose a record's id.
            record._raw.id = id;
            Object.assign(record, fields);
          }),
      ),
    );
  }

  async function destroyRecords(ids: string[]): Promise<void> {
    const records = await fetchRecords(ids);
    await database.batch(
      records.map(record => record.prepareDestroyPermanently()),
    );
  }

  return {
    async find(id) {
      const [record] = await fetchRecords([id]);
      return record?.toRow();
    },
    async list() {
      const records = await collection.query().fetch();
      return records.map(record => record.toRow());
    },
    async save(rows) {
      await database.write(() => upsertRows(rows));
      listeners.emit();
    },
    async remove(ids) {
      await database.write(() => destroyRecords(ids));
      listeners.emit();
    },
    subscribe: listeners.subscribe,
  };
}
