import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSkeleton from '../../components/fields/FormSkeleton';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useEventWithRules} from '../../hooks/rules/useEventWithRules';
import type {ScreenProps} from '../../navigation/types';
import {findRulesSheet} from '../../utils/rules/findRulesSheet';
import TiebreakerForm from './components/TiebreakerForm';

export default function TiebreakerEditScreen({
  route,
}: ScreenProps<'TiebreakerEdit'>): ReactElement {
  const {t} = useTranslation('rules');
  const {eventId, divisionId} = route.params;
  const query = useEventWithRules(useGetEvent(eventId));
  const names = useEventNames(eventId);
  return (
    <Screen
      title={t('tiebreakers.title')}
      subtitle={names.getDivisionName(divisionId) || t('allDivisions')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {({event, rules}) => (
          <TiebreakerForm
            event={event}
            sheet={findRulesSheet(rules, divisionId)}
          />
        )}
      </QueryState>
    </Screen>
  );
}
