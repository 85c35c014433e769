import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import QueryState from '../../components/states/QueryState';
import Banner from '../../components/ui/Banner';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import AnnouncementForm from './components/AnnouncementForm';
import AnnouncementHistory from './components/AnnouncementHistory';

export default function AnnouncementsScreen({
  route,
}: ScreenProps<'Announcements'>): ReactElement {
  const {t} = useTranslation('announcements');
  const eventQuery = useGetEvent(route.params.eventId);

  return (
    <Screen title={t('compose.title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event =>
          event.state === 'complete' ? (
            <ScreenScrollView>
              <Banner tone="neutral" message={t('compose.eventComplete')} />
              <AnnouncementHistory event={event} />
            </ScreenScrollView>
          ) : (
            <AnnouncementForm event={event}>
              <AnnouncementHistory event={event} />
            </AnnouncementForm>
          )
        }
      </QueryState>
    </Screen>
  );
}
