import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import {useGetStandings} from '../../../hooks/standings/useGetStandings';
import type {Team} from '../../../services/generated/api';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {formatShortRecord} from '../../../utils/standings/formatStandings';

interface Props {
  eventId: string;
  team: Team;
}

/** The team's row of the pool standings, once it has a result. */
export default function TeamPoolSummary({
  eventId,
  team,
}: Props): ReactElement | null {
  const {t} = useTranslation('event', {keyPrefix: 'poolSummary'});
  const pool = useGetStandings(eventId).data?.pools.find(
    ({poolId}) => poolId === team.poolId,
  );
  const row = pool?.rows.find(({teamId}) => teamId === team.id);
  if (!pool || !row || row.wins + row.losses + row.ties === 0) {
    return null;
  }

  const rank = formatOrdinal(row.rank);
  const statistics = [
    {label: t('record'), value: formatShortRecord(row)},
    {
      label: t(pool.isComplete ? 'finalRank' : 'currentRank'),
      value: row.isTied ? t('tiedRank', {rank}) : rank,
    },
    {label: t('runs'), value: `${row.runsFor}–${row.runsAgainst}`},
  ];
  return (
    <Card
      variant="inset"
      hasPadding={false}
      className="flex-row flex-wrap gap-y-3 px-2 py-3">
      {statistics.map(({label, value}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          className="min-w-[4.5rem] flex-1 items-center">
          <Text variant="title">{value}</Text>
          <Text variant="caption" color="foreground-subtle">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
