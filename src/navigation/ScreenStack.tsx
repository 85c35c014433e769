import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import EventHomeScreen from '../screens/event/EventHomeScreen';
import SearchScreen from '../screens/search/SearchScreen';
import LoadingScreen from '../screens/system/LoadingScreen';
import NotFoundScreen from '../screens/system/NotFoundScreen';
import {
  createLazyComponent,
  type ComponentLoader,
} from '../utils/createLazyComponent';
import RouteLayout from './RouteLayout';
import {SCREEN_LOADERS} from './screenLoaders';
import type {RootStackParamList, RouteName} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LAZY_SCREENS = Object.entries(SCREEN_LOADERS).map(
  ([name, loadScreen]) => ({
    name: name as RouteName,
    component: createLazyComponent(
      loadScreen as ComponentLoader<object>,
      <LoadingScreen />,
    ),
  }),
);

export default function ScreenStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={({route, children}) => (
        <RouteLayout routeName={route.name}>{children}</RouteLayout>
      )}>
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="EventHome" component={EventHomeScreen} />
      <Stack.Screen name="NotFound" component={NotFoundScreen} />
      {LAZY_SCREENS.map(screen => (
        <Stack.Screen key={screen.name} {...screen} />
      ))}
    </Stack.Navigator>
  );
}
