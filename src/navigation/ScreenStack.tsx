import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import LoadingScreen from '../screens/system/LoadingScreen';
import EventHomeScreen from '../screens/event/EventHomeScreen';
import SearchScreen from '../screens/search/SearchScreen';
import NotFoundScreen from '../screens/system/NotFoundScreen';
import {
  createLazyComponent,
  type ComponentLoader,
} from '../utils/createLazyComponent';
import RouteLayout from './RouteLayout';
import {accountRoutes} from './routes/accountRoutes';
import {bracketsRoutes} from './routes/bracketsRoutes';
import {eventRoutes} from './routes/eventRoutes';
import {inboxRoutes} from './routes/inboxRoutes';
import {schedulingRoutes} from './routes/schedulingRoutes';
import {scoringRoutes} from './routes/scoringRoutes';
import {standingsRoutes} from './routes/standingsRoutes';
import {teamsRoutes} from './routes/teamsRoutes';
import type {RootStackParamList, RouteName} from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const LAZY_SCREENS = Object.entries({
  ...accountRoutes,
  ...bracketsRoutes,
  ...eventRoutes,
  ...inboxRoutes,
  ...schedulingRoutes,
  ...scoringRoutes,
  ...standingsRoutes,
  ...teamsRoutes,
}).map(([name, loadScreen]) => ({
  name: name as RouteName,
  component: createLazyComponent(
    loadScreen as ComponentLoader<object>,
    <LoadingScreen />,
  ),
}));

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
