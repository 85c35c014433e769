import {useIsFocused, useNavigation} from '@react-navigation/native';
import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {HeaderNoticeContext} from '../components/layout/Screen';
import CrashBoundary from '../components/states/CrashBoundary';
import PendingWritesBanner from '../components/writes/PendingWritesBanner';
import {usePlatformServices} from '../hooks/runtime/usePlatformServices';
import LoadingScreen from '../screens/system/LoadingScreen';
import {useSessionStore} from '../store/sessionStore';
import {createLazyComponent} from '../utils/createLazyComponent';
import {isDirectorRoute} from './paths';
import type {RouteName} from './types';

const SignInScreen = createLazyComponent(
  () => import('../screens/auth/SignInScreen'),
  <LoadingScreen />,
);

type Props = PropsWithChildren<{routeName: RouteName}>;

/** Shows Sign-in instead of `children` while there is no session, which preserves the URL. */
function DirectorLayout({routeName, children}: Props): ReactElement {
  const isSignedIn = useSessionStore(state => state.session !== null);
  if (!isSignedIn) {
    return <SignInScreen />;
  }
  return (
    <HeaderNoticeContext
      value={routeName !== 'PendingWrites' && <PendingWritesBanner />}>
      {children}
    </HeaderNoticeContext>
  );
}

export default function RouteLayout({routeName, children}: Props): ReactNode {
  const navigation = useNavigation();
  const {crashReporter} = usePlatformServices();
  const isFocused = useIsFocused();

  // The ancestors of a deep link mount, and download their code, only when Back reaches them.
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  if (!hasBeenFocused) {
    return null;
  }

  return (
    <CrashBoundary
      onError={crashReporter.recordError}
      onBack={routeName === 'Search' ? undefined : navigation.goBack}>
      {isDirectorRoute(routeName) ? (
        <DirectorLayout routeName={routeName}>{children}</DirectorLayout>
      ) : (
        children
      )}
    </CrashBoundary>
  );
}
