// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';
// A headless fetch words alerts without loading App.
import './translations/i18n';

import {createNativeServices} from './src/platform/native/createNativeServices';
import {registerHeadlessFetch} from './src/platform/native/nativeBackgroundFetch';
import {registerApp} from './src/platform/registerApp';
import {startAppRuntime} from './src/runtime/startAppRuntime';

const services = createNativeServices();

registerApp(services);
registerHeadlessFetch(() => startAppRuntime(services));
