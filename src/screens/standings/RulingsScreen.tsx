import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetRulings} from '../../hooks/standings/useGetRulings';
import {useGetStandings} from '../../hooks/standings/useGetStandings';
import {usePendingInputs} from '../../hooks/writes/usePendingInputs';
import type {ScreenProps} from '../../navigation/types';
import TieCard from './components/TieCard';
import {listTies} from './ties';

export default function RulingsScreen({
  route,
  navigation,
}: ScreenProps<'Rulings'>): ReactElement {
  const {t} = useTranslation(['rulings', 'common']);
  const {eventId, divisionId} = route.params;
  const event = useGetEvent(eventId).data;
  const names = useEventNames(eventId);
  const rulingsQuery = useGetRulings(eventId);
  const queuedRulings = usePendingInputs('recordRuling', eventId);
  const standings = useGetStandings(eventId).data;

  return (
    <Screen title={t('title')} subtitle={event?.name}>
      <QueryState query={rulingsQuery}>
        {({cases}) => (
          <ScreenScrollView onRefresh={rulingsQuery.refetch}>
            {cases.length === 0 && (
              <EmptyState
                artwork="complete"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={{
                  label: t('common:actions.done'),
                  onPress: () => navigation.goBack(),
                }}
              />
            )}
            {listTies(cases, queuedRulings, standings)
              .sort(
                (first, second) =>
                  Number(second.divisionId === divisionId) -
                  Number(first.divisionId === divisionId),
              )
              .map(tie => (
                <TieCard
                  key={tie.key}
                  eventId={eventId}
                  tie={tie}
                  names={names}
                  isReadOnly={event?.state === 'complete'}
                />
              ))}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
