import type {ReactElement, ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import ScreenFrame from '../layout/ScreenFrame';
import ScreenScrollView from '../layout/ScreenScrollView';
import EmptyState from './EmptyState';

interface Props {
  onError: (error: unknown) => void;
  onBack?: () => void;
  children: ReactNode;
}

/** Replaces `children` with a recovery screen after a rendering error or a failed code download. */
export default function CrashBoundary({
  onError,
  onBack,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ErrorBoundary
      onError={error => onError(error)}
      fallbackRender={({resetErrorBoundary}) => (
        <ScreenFrame>
          <ScreenScrollView>
            <EmptyState
              artwork="error"
              title={t('states.crashTitle')}
              message={t('states.crashMessage')}
              action={{label: t('actions.retry'), onPress: resetErrorBoundary}}
              secondaryAction={
                onBack && {label: t('actions.back'), onPress: onBack}
              }
            />
          </ScreenScrollView>
        </ScreenFrame>
      )}>
      {children}
    </ErrorBoundary>
  );
}
