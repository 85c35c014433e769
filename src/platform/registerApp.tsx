import {AppRegistry} from 'react-native';

import App from '../../App';
import appManifest from '../../app.json';
import type {PlatformServices} from './PlatformServices';

/** Registers the root component and returns its key. */
export function registerApp(services: PlatformServices): string {
  return AppRegistry.registerComponent(appManifest.name, () => () => (
    <App services={services} />
  ));
}
