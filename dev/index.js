// Hermes has neither Intl.PluralRules nor crypto.getRandomValues.
import 'intl-pluralrules';
import 'react-native-get-random-values';

import {createNativeServices} from '../src/platform/native/createNativeServices';
import {registerApp} from '../src/platform/registerApp';
import {addStandIns} from './memory/addStandIns';

registerApp(addStandIns(createNativeServices()));
