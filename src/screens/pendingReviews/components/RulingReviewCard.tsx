import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import TeamRow from '../../../components/teams/TeamRow';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {RulingCase} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';

interface Props {
  eventId: string;
  ruling: RulingCase;
  names: EventNames;
  note: ReactNode;
}

export default function RulingReviewCard({
  eventId,
  ruling,
  names,
  note,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const navigation = useNavigation();
  const {divisionId, poolId, criterion, teamIds} = ruling;
  const scope = `${names.getDivisionName(divisionId)} ${poolId ? names.getPoolName(poolId) : t('reviews.ruling.acrossPools')}`;

  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="headline" className="max-w-full">
          {scope}
        </Text>
        <Tag
          label={
            criterion === 'coin_flip'
              ? t('reviews.ruling.coinFlip')
              : t('reviews.ruling.other')
          }
          tone="caution"
        />
      </View>
      <View>
        {teamIds.map(teamId => (
          <TeamRow key={teamId} name={names.getTeamName(teamId)} />
        ))}
      </View>
      {note}
      <Button
        label={t('reviews.ruling.action')}
        accessibilityLabel={`${t('reviews.ruling.action')}: ${scope}`}
        size="small"
        onPress={() => navigation.navigate('Rulings', {eventId, divisionId})}
      />
    </Card>
  );
}
