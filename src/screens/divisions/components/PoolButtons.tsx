import Add from 'iconsax-react-native/dist/esm/Add';
import Magicpen from 'iconsax-react-native/dist/esm/Magicpen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';

interface Props {
  onAddPool: () => void;
  /** Undefined hides the button. */
  onRebalance: (() => void) | undefined;
}

export default function PoolButtons({
  onAddPool,
  onRebalance,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('add.pool')}
        icon={Add}
        variant="surface"
        size="small"
        className="grow"
        onPress={onAddPool}
      />
      {onRebalance && (
        <Button
          label={t('automaticPools.rebalance')}
          icon={Magicpen}
          variant="surface"
          size="small"
          className="grow"
          onPress={onRebalance}
        />
      )}
    </View>
  );
}
