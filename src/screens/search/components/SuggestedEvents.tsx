import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EventCardSkeletons from '../../../components/events/EventCardSkeletons';
import EmptyState from '../../../components/states/EmptyState';
import ErrorState from '../../../components/states/ErrorState';
import LoadingState from '../../../components/states/LoadingState';
import {useRecentEvents} from '../../../hooks/events/useRecentEvents';
import type {QueryResult} from '../../../hooks/queries/useQueryResult';
import type {EventSearchResults} from '../../../services/generated/api';
import EventSection from './EventSection';

const MAX_SUGGESTION_COUNT = 8;

/** The events that this device opened, then other events near today. `query` is the blank search. */
export default function SuggestedEvents({
  query,
}: {
  query: QueryResult<EventSearchResults>;
}): ReactElement {
  const {t} = useTranslation('search');
  const recentEvents = useRecentEvents().map(event => ({
    ...event,
    city: event.venue.city,
  }));
  const otherEvents = (query.data?.events ?? [])
    .filter(event => !recentEvents.some(({id}) => id === event.id))
    .slice(0, MAX_SUGGESTION_COUNT);

  if (!query.isLoading && recentEvents.length + otherEvents.length === 0) {
    return query.error ? (
      <ErrorState error={query.error} onRetry={query.refetch} />
    ) : (
      <EmptyState
        artwork="teams"
        title={t('welcome.title')}
        message={t('welcome.message')}
      />
    );
  }
  return (
    <>
      <EventSection title={t('recent')} events={recentEvents} />
      <EventSection title={t('suggested')} events={otherEvents} />
      {query.isLoading && (
        <LoadingState>
          <EventCardSkeletons />
        </LoadingState>
      )}
    </>
  );
}
