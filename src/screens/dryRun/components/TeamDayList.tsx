import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Sheet from '../../../components/sheets/Sheet';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import type {EventView, Team, TeamDay} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {formatDate} from '../../../utils/dateFormat';
import type {EventLookup} from '../../../utils/eventLookup';
import {groupBy} from '../../../utils/groupBy';
import {joinDetails} from '../../../utils/joinDetails';
import InlineChipRow from './InlineChipRow';
import PagedListCard from './PagedListCard';
import PlannedGameList from './PlannedGameList';

interface Props {
  event: EventView;
  teamDays: TeamDay[];
  lookup: EventLookup;
}

/** The teams of one division with their hours on site. A row opens the team's games. */
export default function TeamDayList({
  event,
  teamDays,
  lookup,
}: Props): ReactElement | null {
  const {t} = useTranslation('scheduling');
  const isLargeText = useIsLargeText();
  const [selectedDivisionId, setSelectedDivisionId] = useState<string>();
  const [openTeam, setOpenTeam] = useState<Team>();
  const daysByTeam = groupBy(teamDays, day => day.teamId);
  const teamsByDivision = groupBy(
    event.teams.filter(team => daysByTeam.has(team.id)),
    team => team.divisionId,
  );
  const divisions = event.divisions.filter(({id}) => teamsByDivision.has(id));
  const division =
    divisions.find(({id}) => id === selectedDivisionId) ?? divisions[0];
  if (!division) {
    return null;
  }

  function formatHours(day: TeamDay): string {
    const hours = t('hours', {hours: day.hours});
    return day.hasPossibleGames ? t('teamDays.upTo', {hours}) : hours;
  }

  function renderTeam(team: Team): ReactElement {
    const days = daysByTeam.get(team.id) ?? [];
    return (
      <ListRow
        key={team.id}
        title={team.name}
        subtitle={joinDetails(
          ...days.map(day =>
            t('teamDays.day', {
              day: formatDate(day.date, 'shortWeekday'),
              count: day.gameIds.length,
              hours: formatHours(day),
            }),
          ),
        )}
        leading={!isLargeText && <TeamMonogram teamName={team.name} />}
        onPress={() => setOpenTeam(team)}
      />
    );
  }

  function renderDay(day: TeamDay): ReactElement {
    return (
      <Fragment key={day.date}>
        <SectionHeader
          title={formatDate(day.date)}
          trailing={
            <Tag
              label={t('teamDays.onSite', {hours: formatHours(day)})}
              tone="accent"
            />
          }
        />
        <PlannedGameList
          games={day.gameIds.flatMap(gameId => lookup.getGame(gameId) ?? [])}
          names={lookup}
          timeZone={event.venue.timeZone}
        />
        {day.hasPossibleGames && (
          <Text variant="caption" color="foreground-subtle">
            {t('teamDays.possibleGames')}
          </Text>
        )}
      </Fragment>
    );
  }

  return (
    <>
      <SectionHeader title={t('teamDays.title')} />
      <InlineChipRow
        options={divisions}
        selectedId={division.id}
        onSelect={setSelectedDivisionId}
      />
      <PagedListCard
        key={division.id}
        items={teamsByDivision.get(division.id) ?? []}
        renderRow={renderTeam}
      />
      {openTeam && (
        <Sheet
          isOpen
          title={openTeam.name}
          subtitle={joinDetails(
            division.name,
            lookup.getPoolName(openTeam.poolId),
          )}
          onClose={() => setOpenTeam(undefined)}>
          {daysByTeam.get(openTeam.id)?.map(renderDay)}
        </Sheet>
      )}
    </>
  );
}
