import ArrowDown from 'iconsax-react-native/dist/esm/ArrowDown';
import ArrowUp from 'iconsax-react-native/dist/esm/ArrowUp';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import IconButton from '../ui/IconButton';

interface Props {
  /** Names the item in the buttons' accessible labels. */
  name: string;
  index: number;
  itemCount: number;
  onMove: (toIndex: number) => void;
}

export default function ReorderButtons({
  name,
  index,
  itemCount,
  onMove,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  return (
    <View className="flex-row gap-1">
      <IconButton
        icon={ArrowUp}
        label={t('reorder.up', {name})}
        variant="tonal"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('reorder.down', {name})}
        variant="tonal"
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
