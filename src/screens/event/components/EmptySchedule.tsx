import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import FollowButton from '../../../components/follows/FollowButton';
import ScreenList from '../../../components/layout/ScreenList';
import EmptyState from '../../../components/states/EmptyState';
import TeamRow from '../../../components/teams/TeamRow';
import Card from '../../../components/ui/Card';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import {useOpenTeam} from '../../../navigation/useOpenTeam';
import type {EventView} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import {listActiveTeamsByName} from '../../../utils/listActiveTeamsByName';

interface Props {
  event: EventView;
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Lists the teams of an event that has no games, so that they can be followed in advance. */
export default function EmptySchedule({
  event,
  header,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'schedule.noGames'});
  const openTeam = useOpenTeam(event.code);
  const openEventTab = useOpenEventTab(event.code);
  const names = useEventNames(event.id);
  const teams = listActiveTeamsByName(event.teams);
  return (
    <ScreenList
      data={teams}
      keyExtractor={team => team.id}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          {header}
          <EmptyState
            artwork="schedule"
            title={t('title')}
            message={t(teams.length > 0 ? 'followMessage' : 'message')}
            action={
              teams.length > 0
                ? undefined
                : {
                    label: t('action'),
                    onPress: () => openEventTab('Venue'),
                  }
            }
          />
        </>
      }
      renderItem={({item: team}) => (
        <Card hasPadding={false} className="py-2 pl-4 pr-2">
          <TeamRow
            name={team.name}
            subtitle={joinDetails(
              names.getDivisionName(team.divisionId),
              team.city,
            )}
            trailing={
              <FollowButton
                eventId={event.id}
                teamId={team.id}
                teamName={team.name}
              />
            }
            onPress={() => openTeam(team.id)}
          />
        </Card>
      )}
    />
  );
}
