import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EventCardSkeletons from '../../../components/events/EventCardSkeletons';
import EmptyState from '../../../components/states/EmptyState';
import ErrorState from '../../../components/states/ErrorState';
import LoadingState from '../../../components/states/LoadingState';
import Text from '../../../components/ui/Text';
import type {QueryResult} from '../../../hooks/queries/useQueryResult';
import type {EventSearchResults} from '../../../services/generated/api';
import EventSection from './EventSection';

interface Props {
  query: QueryResult<EventSearchResults>;
  onClear: () => void;
}

export default function SearchResults({
  query: {data, error, refetch},
  onClear,
}: Props): ReactElement {
  const {t} = useTranslation('search');
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!data) {
    return (
      <LoadingState>
        <EventCardSkeletons />
      </LoadingState>
    );
  }
  if (data.events.length === 0) {
    return (
      <EmptyState
        artwork="search"
        title={t('noMatches.title')}
        message={t('noMatches.message')}
        action={{label: t('noMatches.action'), onPress: onClear}}
      />
    );
  }
  return (
    <>
      <EventSection
        title={
          data.hasMore
            ? t('firstResults', {count: data.events.length})
            : t('resultCount', {count: data.events.length})
        }
        events={data.events}
      />
      {data.hasMore && (
        <Text color="foreground-subtle" className="text-center">
          {t('hasMore')}
        </Text>
      )}
    </>
  );
}
