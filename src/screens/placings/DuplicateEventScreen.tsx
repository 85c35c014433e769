import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import DuplicateEventForm from './components/DuplicateEventForm';

export default function DuplicateEventScreen({
  route,
}: ScreenProps<'DuplicateEvent'>): ReactElement {
  const {t} = useTranslation('duplicateEvent');
  const eventQuery = useGetEvent(route.params.eventId);
  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => <DuplicateEventForm event={event} />}
      </QueryState>
    </Screen>
  );
}
