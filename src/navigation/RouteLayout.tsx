import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import CrashBoundary from '../components/states/CrashBoundary';
import {usePlatformServices} from '../hooks/runtime/usePlatformServices';
import LoadingScreen from '../screens/system/LoadingScreen';
import {createLazyComponent} from '../utils/createLazyComponent';
import {isDirectorRoute} from './paths';
import type {RouteName} from './types';

const DirectorLayout = createLazyComponent(
  () => import('./DirectorLayout'),
  <LoadingScreen />,
);

type Props = PropsWithChildren<{routeName: RouteName}>;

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
