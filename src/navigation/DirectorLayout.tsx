import '../../translations/directorNamespaces';

import type {PropsWithChildren, ReactElement} from 'react';
import {HeaderNoticeContext} from '../components/layout/Screen';
import EventNotFoundState from '../components/states/EventNotFoundState';
import {NotFoundStateContext} from '../components/states/QueryState';
import PendingWritesBanner from '../components/writes/PendingWritesBanner';
import LoadingScreen from '../screens/system/LoadingScreen';
import {useSessionStore} from '../store/sessionStore';
import {createLazyComponent} from '../utils/createLazyComponent';
import type {RouteName} from './types';

const SignInScreen = createLazyComponent(
  () => import('../screens/auth/SignInScreen'),
  <LoadingScreen />,
);

type Props = PropsWithChildren<{routeName: RouteName}>;

/** Shows Sign-in instead of `children` while there is no session, which preserves the URL. */
export default function DirectorLayout({
  routeName,
  children,
}: Props): ReactElement {
  const isSignedIn = useSessionStore(state => state.session !== null);
  if (!isSignedIn) {
    return <SignInScreen />;
  }
  return (
    <HeaderNoticeContext
      value={routeName !== 'PendingWrites' && <PendingWritesBanner />}>
      <NotFoundStateContext value={<EventNotFoundState />}>
        {children}
      </NotFoundStateContext>
    </HeaderNoticeContext>
  );
}
