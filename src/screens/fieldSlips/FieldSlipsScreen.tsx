import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetFieldSlips} from '../../hooks/slips/useGetFieldSlips';
import type {ScreenProps} from '../../navigation/types';
import type {EventView, FieldSlipView} from '../../services/generated/api';
import FieldSlipList from './components/FieldSlipList';

export default function FieldSlipsScreen({
  route,
  navigation,
}: ScreenProps<'FieldSlips'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation('results');
  const eventQuery = useGetEvent(eventId);
  const slipsQuery = useGetFieldSlips(eventId);

  function renderContent(
    event: EventView,
    slips: FieldSlipView[],
  ): ReactElement {
    if (event.state !== 'complete' && slips.length > 0) {
      return (
        <FieldSlipList
          event={event}
          slips={slips}
          onRefresh={slipsQuery.refetch}
        />
      );
    }
    return (
      <ScreenScrollView onRefresh={slipsQuery.refetch}>
        {event.state === 'complete' ? (
          <EmptyState
            artwork="complete"
            title={t('slips.expired.title')}
            message={t('slips.expired.message')}
            action={{
              label: t('slips.expired.action'),
              onPress: navigation.goBack,
            }}
          />
        ) : (
          <EmptyState
            artwork="clipboard"
            title={t('slips.empty.title')}
            message={t('slips.empty.message')}
            action={{
              label: t('slips.empty.action'),
              onPress: () => navigation.navigate('EventSetup', {eventId}),
            }}
          />
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen title={t('slips.title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery}>
        {event => (
          <QueryState query={slipsQuery}>
            {({slips}) => renderContent(event, slips)}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
