import AddCircle from 'iconsax-react-native/dist/esm/AddCircle';
import Setting2 from 'iconsax-react-native/dist/esm/Setting2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EventCardSkeletons from '../../components/events/EventCardSkeletons';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import {useGetMyEvents} from '../../hooks/events/useGetMyEvents';
import type {ScreenProps} from '../../navigation/types';
import {useSessionStore} from '../../store/sessionStore';
import OwnedEventList from './components/OwnedEventList';

export default function MyEventsScreen({
  navigation,
}: ScreenProps<'MyEvents'>): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'myEvents'});
  const email = useSessionStore(state => state.session?.email);
  const eventsQuery = useGetMyEvents();

  return (
    <Screen
      title={t('title')}
      subtitle={email}
      headerRight={
        <IconButton
          icon={Setting2}
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <QueryState query={eventsQuery} skeleton={<EventCardSkeletons />}>
        {({events}) => (
          <ScreenScrollView onRefresh={eventsQuery.refetch}>
            {events.length === 0 && (
              <EmptyState
                artwork="clipboard"
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
            <OwnedEventList events={events} />
          </ScreenScrollView>
        )}
      </QueryState>
      <ActionBar>
        <Button
          label={t('create')}
          icon={AddCircle}
          className="grow"
          onPress={() => navigation.navigate('EventCreate')}
        />
      </ActionBar>
    </Screen>
  );
}
