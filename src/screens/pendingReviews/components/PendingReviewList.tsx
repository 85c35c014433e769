import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenList from '../../../components/layout/ScreenList';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Sheet from '../../../components/sheets/Sheet';
import EmptyState from '../../../components/states/EmptyState';
import Button from '../../../components/ui/Button';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useDebouncedValue} from '../../../hooks/ui/useDebouncedValue';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {
  EventView,
  PendingReviewView,
} from '../../../services/generated/api';
import BlockedGameNote from './BlockedGameNote';
import RulingReviewCard from './RulingReviewCard';
import ScoreReviewCard from './ScoreReviewCard';

const LIST_SETTLE_MS = 400;

interface Props {
  event: EventView;
  reviews: PendingReviewView[];
  onRefresh: () => Promise<void>;
}

function getReviewKey(review: PendingReviewView): string {
  return review.kind === 'score'
    ? review.game.id
    : [review.ruling.poolId, ...review.ruling.teamIds].join();
}

export default function PendingReviewList({
  event,
  reviews,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const navigation = useNavigation();
  const names = useEventNames(event.id);
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const confirmScore = useQueuedWrite('confirmScore', event.id, {
    onError: (_error, message) => setRefusalMessage(message),
  });
  // Cards shift when one is added or removed, so a double tap would confirm an unread score.
  const isSettled =
    useDebouncedValue(reviews.length, LIST_SETTLE_MS) === reviews.length;
  const {timeZone} = event.venue;
  const closeRefusal = (): void => setRefusalMessage(undefined);

  function renderReview({
    item: review,
  }: {
    item: PendingReviewView;
  }): ReactElement {
    const note = review.blockedGame && (
      <BlockedGameNote
        game={review.blockedGame}
        names={names}
        timeZone={timeZone}
      />
    );
    return review.kind === 'score' ? (
      <ScoreReviewCard
        game={review.game}
        names={names}
        timeZone={timeZone}
        note={note}
        canConfirm={isSettled}
        onConfirm={runs =>
          confirmScore.mutate({gameId: review.game.id, ...runs})
        }
      />
    ) : (
      <RulingReviewCard
        eventId={event.id}
        ruling={review.ruling}
        names={names}
        note={note}
      />
    );
  }

  return (
    <>
      {reviews.length > 0 ? (
        <ScreenList
          data={reviews}
          renderItem={renderReview}
          keyExtractor={getReviewKey}
          getItemType={review => review.kind}
          onRefresh={onRefresh}
        />
      ) : (
        <ScreenScrollView onRefresh={onRefresh}>
          <EmptyState
            artwork="complete"
            title={t('reviews.empty.title')}
            message={t('reviews.empty.message')}
            action={{
              label: t('reviews.empty.action'),
              onPress: () => navigation.navigate('Games', {eventId: event.id}),
            }}
          />
        </ScreenScrollView>
      )}
      <Sheet
        isOpen={refusalMessage !== undefined}
        title={t('reviews.refusal.title')}
        subtitle={refusalMessage}
        onClose={closeRefusal}>
        <Button label={t('reviews.refusal.action')} onPress={closeRefusal} />
      </Sheet>
    </>
  );
}
