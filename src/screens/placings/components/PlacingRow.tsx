import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getMedalClass} from '../../../components/placings/getMedalClass';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {joinClasses} from '../../../utils/joinClasses';

interface Props {
  rank: number;
  teamName: string;
  subtitle?: string;
  onPress: () => void;
}

export default function PlacingRow({
  rank,
  teamName,
  subtitle,
  onPress,
}: Props): ReactElement {
  const {t} = useTranslation('placings');
  const isLargeText = useIsLargeText();
  const label = t('final.row', {rank: formatOrdinal(rank), team: teamName});
  const medalClass = getMedalClass(rank - 1);
  return (
    <ListRow
      title={teamName}
      subtitle={subtitle}
      accessibilityLabel={subtitle ? `${label}, ${subtitle}` : label}
      leading={
        <>
          <View
            className={joinClasses(
              'min-h-7 items-center justify-center rounded-full px-1.5',
              isLargeText ? 'min-w-16' : 'min-w-10',
              medalClass ?? 'bg-surface-variant',
            )}>
            <Text
              variant="captionStrong"
              color={medalClass ? 'on-accent' : 'foreground-subtle'}>
              {formatOrdinal(rank)}
            </Text>
          </View>
          {!isLargeText && <TeamMonogram teamName={teamName} />}
        </>
      }
      onPress={onPress}
    />
  );
}
