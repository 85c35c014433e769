import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetPlacingProposal} from '../../hooks/placings/useGetPlacingProposal';
import type {ScreenProps} from '../../navigation/types';
import type {EventView} from '../../services/generated/api';
import CloseEventForm from './components/CloseEventForm';

export default function CloseEventScreen({
  route,
  navigation,
}: ScreenProps<'CloseEvent'>): ReactElement {
  const {t} = useTranslation(['closeEvent', 'duplicateEvent']);
  const {eventId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const proposalQuery = useGetPlacingProposal(eventId);

  function renderBody(event: EventView): ReactElement {
    switch (event.state) {
      case 'draft':
        return (
          <ScreenScrollView>
            <EmptyState
              artwork="clipboard"
              title={t('draftTitle')}
              message={t('draftMessage')}
              action={{
                label: t('draftAction'),
                onPress: () => navigation.popTo('EventDashboard', {eventId}),
              }}
            />
          </ScreenScrollView>
        );
      case 'complete':
        return (
          <ScreenScrollView>
            <EmptyState
              artwork="trophy"
              title={t('completeTitle')}
              message={t('completeMessage')}
              action={{
                label: t('seePlacings'),
                onPress: () =>
                  navigation.replace('FinalPlacings', {code: event.code}),
              }}
              secondaryAction={{
                label: t('duplicateEvent:title'),
                onPress: () => navigation.replace('DuplicateEvent', {eventId}),
              }}
            />
          </ScreenScrollView>
        );
      default:
        return (
          <QueryState query={proposalQuery} skeleton={<HeroSkeleton />}>
            {proposal => (
              <CloseEventForm
                event={event}
                proposal={proposal}
                onRefresh={proposalQuery.refetch}
              />
            )}
          </QueryState>
        );
    }
  }

  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={<HeroSkeleton />}>
        {renderBody}
      </QueryState>
    </Screen>
  );
}
