import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '../../../components/ui/Banner';
import {useGetPendingReviews} from '../../../hooks/results/useGetPendingReviews';
import {useShareLink} from '../../../hooks/ui/useShareLink';
import type {EventView} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import type {GameCounts} from '../scheduleProgress';
import ProgressHero, {type HeroContent} from './ProgressHero';

interface Props {
  event: EventView;
  gameCounts: GameCounts;
  /** The result of `describeScheduleGap`. */
  scheduleGap: string | undefined;
}

/** Shows the director's most urgent task above the progress of play, then a schedule gap that it displaced. */
export default function EventStatus({
  event,
  gameCounts,
  scheduleGap,
}: Props): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'status'});
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const reviews = useGetPendingReviews(event.id).data?.reviews ?? [];
  const rulingCount = reviews.filter(({kind}) => kind === 'ruling').length;
  const {totalCount, finalCount, unconfirmedCount, liveCount} = gameCounts;
  const params = {eventId: event.id};
  const hasReviews = unconfirmedCount + rulingCount > 0;
  const isGapInHero = event.state === 'in_progress' && !hasReviews;
  const dryRunAction = {
    label: t('scheduleGapAction'),
    onPress: () => navigation.navigate('DryRun', params),
  };

  function getContent(): HeroContent {
    if (event.state === 'complete') {
      return {
        caption: t('completeCaption'),
        title: t('completeTitle'),
        action: {
          label: t('placings'),
          onPress: () =>
            navigation.navigate('FinalPlacings', {code: event.code}),
        },
      };
    }
    if (hasReviews) {
      return {
        caption: t('pendingCaption'),
        title: joinDetails(
          unconfirmedCount > 0 && t('scores', {count: unconfirmedCount}),
          rulingCount > 0 && t('rulings', {count: rulingCount}),
        ),
        action: {
          label: t('review'),
          onPress: () => navigation.navigate('PendingReviews', params),
        },
      };
    }
    if (scheduleGap && isGapInHero) {
      return {
        caption: t('pendingCaption'),
        title: scheduleGap,
        action: dryRunAction,
      };
    }
    if (totalCount > 0 && finalCount === totalCount) {
      return {
        caption: t('finishedCaption'),
        title: t('finishedTitle'),
        action: {
          label: t('close'),
          onPress: () => navigation.navigate('CloseEvent', params),
        },
      };
    }
    if (event.state === 'published') {
      return {
        caption: t('codeCaption'),
        title: event.code,
        action: {
          label: t('share'),
          onPress: () => shareLink({title: event.name, url: event.shareUrl}),
        },
      };
    }
    return {caption: t('idleCaption'), title: t('idleTitle')};
  }

  return (
    <>
      <ProgressHero
        {...getContent()}
        fraction={finalCount / Math.max(totalCount, 1)}
        progressLabel={joinDetails(
          t('progress', {finalCount, count: totalCount}),
          liveCount > 0 && t('live', {count: liveCount}),
        )}
      />
      {scheduleGap && !isGapInHero && (
        <Banner
          tone="caution"
          title={scheduleGap}
          message={t('scheduleGap')}
          action={dryRunAction}
        />
      )}
    </>
  );
}
