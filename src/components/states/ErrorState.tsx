import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/runtime/useIsOnline';
import {describeError} from '../../refusals/describeError';
import EmptyState from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

export default function ErrorState({error, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const retry = useMutation({mutationFn: async () => onRetry()});
  return (
    <EmptyState
      artwork={isOnline ? 'error' : 'offline'}
      title={t(isOnline ? 'states.errorTitle' : 'states.offlineTitle')}
      message={describeError(error)}
      action={{
        label: t('actions.retry'),
        onPress: retry.mutate,
        isLoading: retry.isPending,
      }}
    />
  );
}
