import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import Button from '../../components/ui/Button';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useEventWithRules} from '../../hooks/rules/useEventWithRules';
import type {ScreenProps} from '../../navigation/types';
import EditableRules from './components/EditableRules';
import RulesSkeleton from './components/RulesSkeleton';

export default function PresetDetailScreen({
  route,
  navigation,
}: ScreenProps<'PresetDetail'>): ReactElement {
  const {t} = useTranslation(['rules', 'common']);
  const {eventId} = route.params;
  const query = useEventWithRules(useGetEvent(eventId));

  return (
    <Screen title={t('title')} subtitle={query.data?.event.name}>
      <QueryState query={query} skeleton={<RulesSkeleton />}>
        {data => (
          <>
            <EditableRules
              {...data}
              selectedDivisionId={route.params.divisionId}
              onSelectDivision={divisionId =>
                navigation.setParams({divisionId})
              }
              onRefresh={query.refetch}
            />
            <ActionBar>
              <Button
                label={t('common:actions.done')}
                className="grow"
                onPress={() => navigation.goBack()}
              />
            </ActionBar>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
