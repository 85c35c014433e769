import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';

const DEFAULT_FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 40;

interface Props<Item> {
  items: Item[];
  firstPageSize?: number;
  /** Returns a row with a `key`. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A list inside a scroll view that mounts its rows a page at a time. */
export default function PagedListCard<Item>({
  items,
  firstPageSize = DEFAULT_FIRST_PAGE_SIZE,
  renderRow,
}: Props<Item>): ReactElement {
  const {t} = useTranslation('scheduling');
  const [visibleCount, setVisibleCount] = useState(firstPageSize);
  const nextPageSize = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <ListCard>
      {items.slice(0, visibleCount).map(renderRow)}
      {nextPageSize > 0 && (
        <Button
          label={t('showMore', {count: nextPageSize})}
          variant="plain"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListCard>
  );
}
