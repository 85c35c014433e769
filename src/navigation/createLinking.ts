import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';
import type {PlatformServices} from '../platform/PlatformServices';
import {getStackFromPath, PATH_CONFIG} from './paths';
import type {RootStackParamList} from './types';

export function createLinking({
  publicUrl,
  alerts,
}: PlatformServices): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [publicUrl, 'homestand://'],
    config: PATH_CONFIG,
    getStateFromPath: getStackFromPath,
    subscribe(listener) {
      const urlSubscription = Linking.addEventListener('url', ({url}) =>
        listener(url),
      );
      const unsubscribeFromAlerts = alerts.onAlertPress(path =>
        listener(publicUrl + path),
      );
      return () => {
        urlSubscription.remove();
        unsubscribeFromAlerts();
      };
    },
  };
}
