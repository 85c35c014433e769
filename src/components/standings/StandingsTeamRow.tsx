import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {StandingsRow} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {joinDetails} from '../../utils/joinDetails';
import {formatRecord} from '../../utils/standings/formatStandings';
import FollowButton from '../follows/FollowButton';
import TeamRow from '../teams/TeamRow';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import RecordColumns from './RecordColumns';

interface Props {
  eventId: string;
  row: StandingsRow;
  names: EventNames;
  tiebreakerNote: string | undefined;
  /** False moves the record under the name, for narrow screens and large text. */
  hasColumns: boolean;
  onTeamPress?: () => void;
  onNotePress: () => void;
}

export default function StandingsTeamRow({
  eventId,
  row,
  names,
  tiebreakerNote,
  hasColumns,
  onTeamPress,
  onNotePress,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const {
    teamId,
    rank,
    isTied,
    wins,
    losses,
    ties,
    runsFor,
    runsAgainst,
    forfeitCount,
  } = row;
  const name = names.getTeamName(teamId);
  const sharedRank = row.tiebreaker ? t('table.sharedRank', {rank}) : '–';

  return (
    <View className="py-1">
      <TeamRow
        name={name}
        subtitle={joinDetails(
          names.getTeam(teamId)?.isWithdrawn && t('table.withdrawn'),
          forfeitCount > 0 && t('table.forfeits', {count: forfeitCount}),
        )}
        leading={
          <Text variant="bodyStrong" className="min-w-4">
            {isTied ? sharedRank : rank}
          </Text>
        }
        accessory={
          <View className="-mx-1.5">
            <FollowButton eventId={eventId} teamId={teamId} teamName={name} />
          </View>
        }
        trailing={
          hasColumns && (
            <RecordColumns
              record={formatRecord(row)}
              runsFor={runsFor}
              runsAgainst={runsAgainst}
              accessibilityLabel={t('table.spokenRecord', {
                wins,
                losses,
                ties,
                runsFor,
                runsAgainst,
              })}
            />
          )
        }
        onPress={onTeamPress}
      />
      <View className={hasColumns ? 'pl-[62px]' : 'pl-6'}>
        {!hasColumns && (
          <Text color="foreground-subtle" className="pb-1.5">
            <Text variant="bodyStrong">{formatRecord(row)}</Text>
            {` · ${t('table.runs', {runsFor, runsAgainst})}`}
          </Text>
        )}
        {tiebreakerNote ? (
          <Touchable
            aria-label={t('note.label', {note: tiebreakerNote, team: name})}
            onPress={onNotePress}
            className="-mb-1 -mt-2.5 min-h-11 max-w-full justify-center self-start rounded-full py-2.5">
            <Tag
              label={tiebreakerNote}
              tone={isTied ? 'caution' : 'rule'}
              trailingIcon={ArrowRight2}
            />
          </Touchable>
        ) : null}
      </View>
    </View>
  );
}
