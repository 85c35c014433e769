import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import EmptyState from '../../../components/states/EmptyState';
import ErrorState from '../../../components/states/ErrorState';
import {describeError} from '../../../refusals/describeError';
import type {ApiError, ProblemCode} from '../../../services/ApiError';
import type {EventView} from '../../../services/generated/api';
import {createEventLookup} from '../../../utils/eventLookup';

/** The refusals that a retry cannot fix, each with the screen that does. */
const FIX_ROUTES: Partial<Record<ProblemCode, 'Tiers' | 'Divisions'>> = {
  tier_too_small: 'Tiers',
  tier_too_large: 'Tiers',
  tiers_overlap: 'Tiers',
  mixed_tier_seeding: 'Tiers',
  limit_exceeded: 'Divisions',
};

interface Props {
  event: EventView;
  error: ApiError;
  onRetry: () => void;
}

export default function DryRunError({
  event,
  error,
  onRetry,
}: Props): ReactElement {
  const {t} = useTranslation(['scheduling', 'common']);
  const navigation = useNavigation();
  const {problem} = error;
  const fixRoute = FIX_ROUTES[problem.code];

  function renderState(): ReactElement {
    if (
      problem.code === 'network_error' ||
      problem.code === 'connection_required'
    ) {
      return (
        <EmptyState
          artwork="offline"
          title={t('offline.title')}
          message={t('offline.message')}
          action={{label: t('common:actions.retry'), onPress: onRetry}}
        />
      );
    }
    if (!fixRoute) {
      return <ErrorState error={error} onRetry={onRetry} />;
    }
    const params = {
      eventId: event.id,
      divisionId: 'divisionId' in problem ? problem.divisionId : undefined,
    };
    return (
      <EmptyState
        artwork="clipboard"
        title={t('blockedTitle')}
        message={describeError(error, createEventLookup(event))}
        action={{
          label: t(`fixes.${fixRoute}`),
          onPress: () => navigation.navigate(fixRoute, params),
        }}
      />
    );
  }

  return <ScreenScrollView>{renderState()}</ScreenScrollView>;
}
