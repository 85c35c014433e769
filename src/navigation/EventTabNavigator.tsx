import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCurrentEvent} from '../hooks/events/useCurrentEvent';
import {BottomOverlayHeightContext} from '../hooks/ui/useContentPadding';
import BracketsScreen from '../screens/brackets/BracketsScreen';
import ScheduleScreen from '../screens/event/ScheduleScreen';
import VenueScreen from '../screens/event/VenueScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import StandingsScreen from '../screens/standings/StandingsScreen';
import {joinDetails} from '../utils/joinDetails';
import EventTabBar, {TAB_BAR_HEIGHT} from './EventTabBar';
import TabLayout from './TabLayout';
import type {EventTabParamList} from './types';

const Tab = createBottomTabNavigator<EventTabParamList>();

/** The tabs load with the app, so that all of them open after the connection is lost. */
export default function EventTabNavigator(): ReactElement {
  const {t} = useTranslation('event');
  const event = useCurrentEvent();
  return (
    <BottomOverlayHeightContext value={TAB_BAR_HEIGHT}>
      <Tab.Navigator
        tabBar={props => <EventTabBar {...props} />}
        screenLayout={({children}) => <TabLayout>{children}</TabLayout>}
        screenOptions={({route}) => ({
          headerShown: false,
          title: joinDetails(t(`tabs.${route.name}`), event.name),
          sceneStyle: {backgroundColor: 'transparent'},
        })}>
        <Tab.Screen name="Schedule" component={ScheduleScreen} />
        <Tab.Screen name="Brackets" component={BracketsScreen} />
        <Tab.Screen name="Standings" component={StandingsScreen} />
        <Tab.Screen name="Venue" component={VenueScreen} />
        <Tab.Screen name="Inbox" component={InboxScreen} />
      </Tab.Navigator>
    </BottomOverlayHeightContext>
  );
}
