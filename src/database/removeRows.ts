import type {Table} from './LocalDatabase';

export async function removeRows<Row extends {id: string}>(
  table: Table<Row>,
  predicate: (row: Row) => boolean,
): Promise<void> {
  const rows = await table.list();
  await table.remove(rows.filter(predicate).map(row => row.id));
}
