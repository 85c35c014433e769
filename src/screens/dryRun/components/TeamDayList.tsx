import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {EventView, Team, TeamDay} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import type {EventLookup} from '../../../utils/eventLookup';
import {groupBy} from '../../../utils/groupBy';
import {formatTeamDay} from '../formatTeamDay';
import InlineChipRow from './InlineChipRow';
import PagedListCard from './PagedListCard';
import TeamDaySheet from './TeamDaySheet';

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

  function renderTeam(team: Team): ReactElement {
    const days = daysByTeam.get(team.id) ?? [];
    return (
      <ListRow
        key={team.id}
        title={team.name}
        subtitle={days.map(formatTeamDay).join('\n')}
        leading={!isLargeText && <TeamMonogram teamName={team.name} />}
        onPress={() => setOpenTeam(team)}
      />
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
        <TeamDaySheet
          team={openTeam}
          days={daysByTeam.get(openTeam.id) ?? []}
          lookup={lookup}
          timeZone={event.venue.timeZone}
          onClose={() => setOpenTeam(undefined)}
        />
      )}
    </>
  );
}
