import Cup from 'iconsax-react-native/dist/esm/Cup';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {EventView, TierView} from '../../services/generated/api';
import {formatSeeding} from '../../utils/brackets/formatTier';
import {joinClasses} from '../../utils/joinClasses';
import {joinDetails} from '../../utils/joinDetails';
import {getMedalClass} from '../placings/getMedalClass';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

interface Props {
  event: EventView;
  tier: TierView;
  trailing?: ReactNode;
}

export default function TierHeader({
  event,
  tier,
  trailing,
}: Props): ReactElement {
  const {t} = useTranslation('brackets');
  const poolCount = event.pools.filter(
    pool => pool.divisionId === tier.divisionId,
  ).length;
  return (
    <View className="flex-row items-center gap-3">
      <View
        className={joinClasses(
          'h-10 w-10 items-center justify-center rounded-full',
          getMedalClass(tier.order) ?? 'bg-palette-sky',
        )}>
        <Icon icon={Cup} color="on-accent" isFilled />
      </View>
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="title">
          {tier.name}
        </Text>
        <Text variant="caption" color="foreground-subtle">
          {joinDetails(
            formatSeeding(tier, poolCount),
            tier.format.kind === 'double_elimination' && t('doubleElimination'),
          )}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
