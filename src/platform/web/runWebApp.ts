import {AppRegistry} from 'react-native';

import '../../assets/fonts/fonts.css';
import '../../theme/web.css';
import type {PlatformServices} from '../PlatformServices';
import {registerApp} from '../registerApp';

export function runWebApp(services: PlatformServices): void {
  AppRegistry.runApplication(registerApp(services), {
    rootTag: document.getElementById('root'),
  });
}
