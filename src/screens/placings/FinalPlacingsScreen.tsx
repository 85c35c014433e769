import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import HeroSkeleton from '../../components/states/HeroSkeleton';
import QueryState from '../../components/states/QueryState';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import type {ScreenProps} from '../../navigation/types';
import {useOpenEventTab} from '../../navigation/useOpenEventTab';
import DivisionPlacings from './components/DivisionPlacings';

export default function FinalPlacingsScreen({
  route,
  navigation,
}: ScreenProps<'FinalPlacings'>): ReactElement {
  const {t} = useTranslation('placings', {keyPrefix: 'final'});
  const {code, divisionId} = route.params;
  const openEventTab = useOpenEventTab(code);
  const eventQuery = useGetEventByCode(code);

  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={<HeroSkeleton />}>
        {event =>
          event.state === 'complete' ? (
            <DivisionPlacings
              event={event}
              divisionId={divisionId}
              onDivisionChange={id => navigation.setParams({divisionId: id})}
            />
          ) : (
            <ScreenScrollView>
              <EmptyState
                artwork="trophy"
                title={t('openTitle')}
                message={t('openMessage')}
                action={{
                  label: t('openAction'),
                  onPress: () => openEventTab('Brackets'),
                }}
              />
            </ScreenScrollView>
          )
        }
      </QueryState>
    </Screen>
  );
}
