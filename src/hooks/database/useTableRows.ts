import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import type {Table} from '../../database/LocalDatabase';

/** Returns the current rows of `table`, or undefined until they are read. */
export function useTableRows<Row extends {id: string}>(
  table: Table<Row>,
): Row[] | undefined {
  const [rows, setRows] = useState<Row[]>();

  useEffect(() => {
    async function loadRows(): Promise<void> {
      const loadedRows = await table.list();
      setRows(previousRows => replaceEqualDeep(previousRows, loadedRows));
    }

    loadRows();
    return table.subscribe(loadRows);
  }, [table]);

  return rows;
}
