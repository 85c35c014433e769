import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {COLUMN_WIDTH} from '../../hooks/ui/useContentPadding';
import type {Ranking, TiebreakerRules} from '../../services/generated/api';
import {useFontScale} from '../../theme/useFontScale';
import type {EventNames} from '../../utils/eventLookup';
import {formatTiebreakerNote} from '../../utils/standings/formatStandings';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Tag from '../ui/Tag';
import Text from '../ui/Text';
import RecordColumns from './RecordColumns';
import StandingsTeamRow from './StandingsTeamRow';
import TiebreakerSheet from './TiebreakerSheet';

/** Below this width, in points at 100% text size, the columns leave no room for a name. */
const MIN_WIDTH_FOR_COLUMNS = 360;

interface Props extends PropsWithChildren {
  eventId: string;
  title: string;
  ranking: Ranking;
  rules: TiebreakerRules;
  names: EventNames;
  isHypothetical?: boolean;
  onTeamPress?: (teamId: string) => void;
}

export default function StandingsCard({
  eventId,
  title,
  ranking,
  rules,
  names,
  isHypothetical = false,
  onTeamPress,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const {width} = useWindowDimensions();
  const fontScale = useFontScale();
  const hasColumns =
    Math.min(width, COLUMN_WIDTH) / fontScale >= MIN_WIDTH_FOR_COLUMNS;
  const [tracedTeamId, setTracedTeamId] = useState<string>();
  const tracedRow = ranking.rows.find(
    row => row.teamId === tracedTeamId && row.tiebreaker,
  );
  if (tracedTeamId && !tracedRow) {
    // A live update ended the tie; the sheet must not reopen if a later one restores it.
    setTracedTeamId(undefined);
  }

  return (
    <Card hasPadding={false} className="px-4 pb-1">
      <View className="gap-1.5 pb-2.5 pt-4">
        <View className="flex-row items-center gap-2">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            className="flex-1">
            {title}
          </Text>
          {hasColumns && (
            <RecordColumns
              record={t('table.record')}
              runsFor={t('table.runsFor')}
              runsAgainst={t('table.runsAgainst')}
            />
          )}
        </View>
        {(isHypothetical || ranking.isProvisional) && (
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag
              tone="caution"
              label={isHypothetical ? t('whatIf.tag') : t('table.provisional')}
            />
            <Text
              variant="caption"
              color="foreground-subtle"
              className="max-w-full">
              {isHypothetical
                ? t('whatIf.tagDetail')
                : t('table.provisionalDetail')}
            </Text>
          </View>
        )}
      </View>
      {ranking.rows.map(row => (
        <Fragment key={row.teamId}>
          <Divider />
          <StandingsTeamRow
            eventId={eventId}
            row={row}
            names={names}
            tiebreakerNote={formatTiebreakerNote(ranking, row)}
            hasColumns={hasColumns}
            onTeamPress={onTeamPress && (() => onTeamPress(row.teamId))}
            onNotePress={() => setTracedTeamId(row.teamId)}
          />
        </Fragment>
      ))}
      {ranking.rows.length === 0 && (
        <Text color="foreground-subtle" className="pb-3">
          {t('table.noTeams')}
        </Text>
      )}
      {children}
      {tracedRow && (
        <TiebreakerSheet
          context={{row: tracedRow, ranking, rules, names, isHypothetical}}
          onClose={() => setTracedTeamId(undefined)}
        />
      )}
    </Card>
  );
}
