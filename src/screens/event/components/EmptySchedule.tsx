import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import FollowButton from '../../../components/follows/FollowButton';
import ScreenList from '../../../components/layout/ScreenList';
import EmptyState from '../../../components/states/EmptyState';
import TeamRow from '../../../components/teams/TeamRow';
import Card from '../../../components/ui/Card';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventView} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';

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
  const navigation = useNavigation();
  const names = useEventNames(event.id);
  const teams = event.teams.filter(team => !team.isWithdrawn);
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
                    onPress: () =>
                      navigation.navigate('EventHome', {
                        code: event.code,
                        screen: 'Venue',
                      }),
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
            onPress={() =>
              navigation.navigate('Team', {code: event.code, teamId: team.id})
            }
          />
        </Card>
      )}
    />
  );
}
