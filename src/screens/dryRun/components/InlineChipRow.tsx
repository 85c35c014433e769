import type {ReactElement} from 'react';
import {View} from 'react-native';

import ChoiceChips from '../../../components/layout/ChoiceChips';
import {useContentPadding} from '../../../hooks/ui/useContentPadding';

interface Props {
  options: {id: string; name: string}[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** ChoiceChips inside a padded scroll view. It renders nothing when there is no choice. */
export default function InlineChipRow({
  options,
  selectedId,
  onSelect,
}: Props): ReactElement | null {
  const {paddingHorizontal} = useContentPadding();
  if (options.length < 2) {
    return null;
  }
  return (
    <View className="-mb-3" style={{marginHorizontal: -paddingHorizontal}}>
      <ChoiceChips
        options={options}
        selectedId={selectedId}
        onSelect={onSelect}
      />
    </View>
  );
}
