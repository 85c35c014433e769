import type {ImportPreview, ImportRow} from '../../services/generated/api';

export type PreviewItem =
  | {kind: 'skippedTitle' | 'readyTitle'; rowCount: number}
  | {kind: 'row'; row: ImportRow; isFirst: boolean; isLast: boolean};

/** Returns the flagged rows, except those that only repeat a roster's team for another player. */
export function listSkippedRows({rows, isRoster}: ImportPreview): ImportRow[] {
  return rows.filter(
    ({errors}) =>
      errors.length > 0 && !(isRoster && errors.includes('duplicate_row')),
  );
}

/** Returns the flagged rows, then the importable rows, each under its title. */
export function listPreviewItems(preview: ImportPreview): PreviewItem[] {
  const readyRows = preview.rows.filter(row => row.errors.length === 0);
  return [
    ...listSectionItems('skippedTitle', listSkippedRows(preview)),
    ...listSectionItems('readyTitle', readyRows),
  ];
}

function listSectionItems(
  kind: 'skippedTitle' | 'readyTitle',
  rows: ImportRow[],
): PreviewItem[] {
  const rowItems = rows.map<PreviewItem>((row, index) => ({
    kind: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return rows.length > 0 ? [{kind, rowCount: rows.length}, ...rowItems] : [];
}
