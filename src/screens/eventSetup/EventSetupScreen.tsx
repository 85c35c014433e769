import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSkeleton from '../../components/fields/FormSkeleton';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import EventEditForm from './components/EventEditForm';

export default function EventSetupScreen({
  route,
}: ScreenProps<'EventSetup'>): ReactElement {
  const {t} = useTranslation('eventSetup');
  const eventQuery = useGetEvent(route.params.eventId);
  return (
    <Screen title={t('editTitle')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={<FormSkeleton />}>
        {event => <EventEditForm event={event} />}
      </QueryState>
    </Screen>
  );
}
