import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetRulings} from '../../hooks/standings/useGetRulings';
import type {ScreenProps} from '../../navigation/types';
import {getTieKey} from '../../utils/standings/getTieKey';
import RulingCaseCard from './components/RulingCaseCard';

export default function RulingsScreen({
  route,
  navigation,
}: ScreenProps<'Rulings'>): ReactElement {
  const {t} = useTranslation(['standings', 'common']);
  const {eventId, divisionId} = route.params;
  const event = useGetEvent(eventId).data;
  const names = useEventNames(eventId);
  const rulingsQuery = useGetRulings(eventId);

  return (
    <Screen title={t('rulings.title')} subtitle={event?.name}>
      <QueryState query={rulingsQuery}>
        {({cases}) => (
          <ScreenScrollView onRefresh={rulingsQuery.refetch}>
            {cases.length === 0 && (
              <EmptyState
                artwork="complete"
                title={t('rulings.emptyTitle')}
                message={t('rulings.emptyMessage')}
                action={{
                  label: t('common:actions.done'),
                  onPress: () => navigation.goBack(),
                }}
              />
            )}
            {[
              ...cases.filter(
                rulingCase => rulingCase.divisionId === divisionId,
              ),
              ...cases.filter(
                rulingCase => rulingCase.divisionId !== divisionId,
              ),
            ].map(rulingCase => (
              <RulingCaseCard
                key={getTieKey(rulingCase)}
                eventId={eventId}
                rulingCase={rulingCase}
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
