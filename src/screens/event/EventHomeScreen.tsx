import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ShareButton from '../../components/events/ShareButton';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import Tag from '../../components/ui/Tag';
import {CurrentEventContext} from '../../hooks/events/useCurrentEvent';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import EventTabNavigator from '../../navigation/EventTabNavigator';
import type {ScreenProps} from '../../navigation/types';
import {formatEventDates} from '../../utils/dateFormat';
import {joinDetails} from '../../utils/joinDetails';

export default function EventHomeScreen({
  route,
}: ScreenProps<'EventHome'>): ReactElement {
  const {t} = useTranslation('event');
  const eventQuery = useGetEventByCode(route.params.code);
  const event = eventQuery.data;

  return (
    <Screen
      title={event?.name ?? t('title')}
      subtitle={
        event &&
        joinDetails(
          formatEventDates(event.startDate, event.endDate),
          event.venue.city,
        )
      }
      headerRight={
        event &&
        (event.state === 'draft' ? (
          <Tag label={t('preview')} tone="caution" />
        ) : (
          <ShareButton title={event.name} url={event.shareUrl} />
        ))
      }>
      <QueryState query={eventQuery}>
        {loadedEvent => (
          <CurrentEventContext value={loadedEvent}>
            <EventTabNavigator />
          </CurrentEventContext>
        )}
      </QueryState>
    </Screen>
  );
}
