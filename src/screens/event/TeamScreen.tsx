import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ShareButton from '../../components/events/ShareButton';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/joinDetails';
import RemovedState from './components/RemovedState';
import TeamDetails from './components/TeamDetails';

export default function TeamScreen({route}: ScreenProps<'Team'>): ReactElement {
  const {t} = useTranslation('event');
  const {code, teamId} = route.params;
  const eventQuery = useGetEventByCode(code);
  const query = useEventWithGames(eventQuery);
  const event = eventQuery.data;
  const team = event?.teams.find(({id}) => id === teamId);

  return (
    <Screen
      title={team?.name ?? t('team.title')}
      subtitle={event?.name}
      headerRight={
        event &&
        team && (
          <ShareButton
            title={joinDetails(team.name, event.name)}
            url={`${event.shareUrl}/teams/${teamId}`}
          />
        )
      }>
      <QueryState query={query} skeleton={<HeroSkeleton />}>
        {data => (
          // The key resets the scroll position when a deep link changes the team.
          <ScreenScrollView key={teamId} onRefresh={query.refetch}>
            {team ? (
              <TeamDetails {...data} team={team} />
            ) : (
              <RemovedState title={t('team.notFound')} code={code} />
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
