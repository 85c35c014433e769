import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import SwitchField from '../../../components/fields/SwitchField';
import ListCard from '../../../components/ui/ListCard';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import type {Side, StandingsInclusion} from '../../../services/generated/api';
import {SIDES} from '../../../utils/gameResult';

interface Props {
  getTeamName: (side: Side) => string;
  value: StandingsInclusion;
  onChange: (value: StandingsInclusion) => void;
}

export default function StandingsInclusionFields({
  getTeamName,
  value,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  return (
    <>
      <View>
        <SectionHeader title={t('standings.title')} />
        <Text variant="caption" color="foreground-subtle">
          {t('standings.hint')}
        </Text>
      </View>
      <ListCard>
        {SIDES.map(side => (
          <SwitchField
            key={side}
            label={t('standings.label', {name: getTeamName(side)})}
            value={value[side]}
            onChange={isIncluded => onChange({...value, [side]: isIncluded})}
          />
        ))}
      </ListCard>
    </>
  );
}
