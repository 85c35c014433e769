import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetPendingReviews} from '../../hooks/results/useGetPendingReviews';
import type {ScreenProps} from '../../navigation/types';
import {joinDetails} from '../../utils/joinDetails';
import PendingReviewList from './components/PendingReviewList';

export default function PendingReviewsScreen({
  route,
}: ScreenProps<'PendingReviews'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation('results');
  const eventQuery = useGetEvent(eventId);
  const reviewsQuery = useGetPendingReviews(eventId);
  const counts = (['score', 'ruling'] as const).map(kind => {
    const count = reviewsQuery.data?.reviews.filter(
      review => review.kind === kind,
    ).length;
    return count ? t(`reviews.counts.${kind}`, {count}) : undefined;
  });

  return (
    <Screen
      title={t('reviews.title')}
      subtitle={joinDetails(...counts) || eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => (
          <QueryState query={reviewsQuery}>
            {({reviews}) => (
              <PendingReviewList
                event={event}
                reviews={reviews}
                onRefresh={reviewsQuery.refetch}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
