import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import IconButton from '../../components/ui/IconButton';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {usePrefetchEventViews} from '../../hooks/events/usePrefetchEventViews';
import {useGetEventRules} from '../../hooks/rules/useGetEventRules';
import type {ScreenProps} from '../../navigation/types';
import {DIRECTOR_VIEW_NAMES} from '../../queries/prefetchEventViews';
import {joinDetails} from '../../utils/joinDetails';
import DraftDashboard from './components/DraftDashboard';
import PublishedDashboard from './components/PublishedDashboard';

export default function EventDashboardScreen({
  route,
  navigation,
}: ScreenProps<'EventDashboard'>): ReactElement {
  const {t} = useTranslation('dashboard');
  const {eventId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const query = useEventWithGames(eventQuery);
  const event = eventQuery.data;
  const presetName = useGetEventRules(event?.id).data?.event.preset?.body;
  usePrefetchEventViews(event, DIRECTOR_VIEW_NAMES);
  const Dashboard =
    event?.state === 'draft' ? DraftDashboard : PublishedDashboard;

  return (
    <Screen
      title={event?.name ?? t('title')}
      subtitle={
        event &&
        joinDetails(t(`states.${event.state}`), t('code', {code: event.code}))
      }
      headerRight={
        event &&
        event.state !== 'complete' && (
          <IconButton
            icon={Setting2}
            label={t('eventSettings')}
            onPress={() => navigation.navigate('EventSetup', {eventId})}
          />
        )
      }>
      <QueryState query={query} skeleton={<HeroSkeleton />}>
        {data => (
          <Dashboard
            {...data}
            presetName={presetName}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
