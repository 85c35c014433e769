import 'react-native-get-random-values';

import {createNativeServices} from './src/platform/native/createNativeServices';
import {registerHeadlessFetch} from './src/platform/native/nativeBackgroundFetch';
import {registerApp} from './src/platform/registerApp';
import {startAppRuntime} from './src/runtime/startAppRuntime';

const services = createNativeServices();

registerApp(services);
registerHeadlessFetch(() => startAppRuntime(services));
