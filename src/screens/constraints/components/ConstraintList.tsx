import AddCircle from 'iconsax-react-native/dist/esm/AddCircle';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import IconButton from '../../../components/ui/IconButton';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {joinDetails} from '../../../utils/joinDetails';

interface Props<Item> {
  kind: 'closures' | 'links' | 'unavailabilities';
  items: Item[];
  describeItem: (item: Item) => {title: string; subtitle?: string};
  /** Receives the remaining items. */
  onRemove: (items: Item[]) => void;
  /** Opens the add sheet on mount. */
  isInitiallyAdding: boolean;
  renderAddSheet: (closeSheet: () => void) => ReactElement;
}

/** A titled list of constraints, with a button to remove each and a row that adds one. */
export default function ConstraintList<Item>({
  kind,
  items,
  describeItem,
  onRemove,
  isInitiallyAdding,
  renderAddSheet,
}: Props<Item>): ReactElement {
  const {t} = useTranslation('scheduling');
  const [isAdding, setIsAdding] = useState(isInitiallyAdding);
  return (
    <>
      <SectionHeader title={t(`constraints.${kind}.title`)} />
      <ListCard>
        {items.map(describeItem).map(({title, subtitle}, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            trailing={
              <IconButton
                icon={Trash}
                variant="plain"
                label={t('constraints.remove', {
                  name: joinDetails(title, subtitle),
                })}
                onPress={() =>
                  onRemove(
                    items.filter((_, otherIndex) => otherIndex !== index),
                  )
                }
              />
            }
          />
        ))}
        <ListRow
          icon={AddCircle}
          tone="accent"
          title={t(`constraints.${kind}.add`)}
          subtitle={t(`constraints.${kind}.hint`)}
          onPress={() => setIsAdding(true)}
        />
      </ListCard>
      {isAdding && renderAddSheet(() => setIsAdding(false))}
    </>
  );
}
