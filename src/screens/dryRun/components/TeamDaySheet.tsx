import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../../components/sheets/Sheet';
import SectionHeader from '../../../components/ui/SectionHeader';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {Team, TeamDay} from '../../../services/generated/api';
import {formatDate} from '../../../utils/dateFormat';
import type {EventLookup} from '../../../utils/eventLookup';
import {joinDetails} from '../../../utils/joinDetails';
import {formatHoursOnSite} from '../formatTeamDay';
import PlannedGameList from './PlannedGameList';

interface Props {
  team: Team;
  days: TeamDay[];
  lookup: EventLookup;
  timeZone: string;
  onClose: () => void;
}

export default function TeamDaySheet({
  team,
  days,
  lookup,
  timeZone,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  return (
    <Sheet
      isOpen
      title={team.name}
      subtitle={joinDetails(
        lookup.getDivisionName(team.divisionId),
        lookup.getPoolName(team.poolId),
      )}
      onClose={onClose}>
      {days.map(day => (
        <Fragment key={day.date}>
          <SectionHeader
            title={formatDate(day.date)}
            trailing={
              <Tag
                label={t('teamDays.onSite', {hours: formatHoursOnSite(day)})}
                tone="accent"
              />
            }
          />
          <PlannedGameList
            games={day.gameIds.flatMap(gameId => lookup.getGame(gameId) ?? [])}
            names={lookup}
            timeZone={timeZone}
          />
          {day.hasPossibleGames && (
            <Text variant="caption" color="foreground-subtle">
              {t('teamDays.possibleGames')}
            </Text>
          )}
        </Fragment>
      ))}
    </Sheet>
  );
}
