import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useGetBrackets} from '../../hooks/brackets/useGetBrackets';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import BracketSkeleton from './components/BracketSkeleton';
import TierList from './components/TierList';

export default function TiersScreen({
  route,
  navigation,
}: ScreenProps<'Tiers'>): ReactElement {
  const {t} = useTranslation('tiers');
  const {eventId, divisionId} = route.params;
  const eventQuery = useGetEvent(eventId);
  const bracketsQuery = useGetBrackets(eventId);
  return (
    <Screen title={t('title')} subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={<BracketSkeleton />}>
        {event => (
          <QueryState query={bracketsQuery} skeleton={<BracketSkeleton />}>
            {brackets => (
              <TierList
                event={event}
                brackets={brackets}
                divisionId={divisionId}
                onDivisionChange={id => navigation.setParams({divisionId: id})}
                onRefresh={bracketsQuery.refetch}
              />
            )}
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
