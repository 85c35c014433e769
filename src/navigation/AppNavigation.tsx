import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {t} from 'i18next';
import {useMemo, type ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import AlertPermissionProvider from '../components/follows/AlertPermissionProvider';
import {usePlatformServices} from '../hooks/runtime/usePlatformServices';
import {useThemeColors} from '../theme/colors';
import FontScaleProvider from '../theme/FontScaleProvider';
import {joinDetails} from '../utils/joinDetails';
import {createLinking} from './createLinking';
import {containerRef} from './containerRef';
import {getStackFromPath} from './paths';
import ScreenStack from './ScreenStack';

function formatPageTitle(options: {title?: string} | undefined): string {
  return joinDetails(options?.title, t('appName'));
}

function useNavigationTheme(): Theme {
  const isDark = useColorScheme() === 'dark';
  const {background} = useThemeColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background, card: background},
    }),
    [isDark, background],
  );
}

export default function AppNavigation({
  initialPath,
}: {
  initialPath?: string;
}): ReactElement {
  const services = usePlatformServices();
  const linking = useMemo(() => createLinking(services), [services]);
  return (
    <NavigationContainer
      ref={containerRef}
      theme={useNavigationTheme()}
      linking={linking}
      initialState={initialPath ? getStackFromPath(initialPath) : undefined}
      documentTitle={{formatter: formatPageTitle}}>
      <FontScaleProvider>
        <AlertPermissionProvider>
          <ScreenStack />
        </AlertPermissionProvider>
      </FontScaleProvider>
    </NavigationContainer>
  );
}
