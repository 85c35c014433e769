import './global.css';
import './translations/i18n';

import type {ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import CrashBoundary from './src/components/states/CrashBoundary';
import ToastHost from './src/components/ui/ToastHost';
import AppNavigation from './src/navigation/AppNavigation';
import type {PlatformServices} from './src/platform/PlatformServices';
import AppRuntimeProvider from './src/runtime/AppRuntimeProvider';

interface Props {
  services: PlatformServices;
  /** Overrides the URL that launched the app. */
  initialPath?: string;
}

export default function App({services, initialPath}: Props): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <CrashBoundary onError={services.crashReporter.recordError}>
        <AppRuntimeProvider services={services}>
          <AppNavigation initialPath={initialPath} />
        </AppRuntimeProvider>
      </CrashBoundary>
      <ToastHost />
    </SafeAreaProvider>
  );
}
