import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionChips from '../../components/divisions/DivisionChips';
import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import RulesDisclaimer from '../../components/rules/RulesDisclaimer';
import TiebreakersCard from '../../components/rules/TiebreakersCard';
import QueryState from '../../components/states/QueryState';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import ListCard from '../../components/ui/ListCard';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useEventWithRules} from '../../hooks/rules/useEventWithRules';
import type {ScreenProps} from '../../navigation/types';
import {findRulesSheet} from '../../utils/rules/findRulesSheet';
import EditableRuleEntry from './components/EditableRuleEntry';
import RulesSkeleton from './components/RulesSkeleton';
import SelectedPresetCard from './components/SelectedPresetCard';
import TiebreakerActions from './components/TiebreakerActions';

const ALL_DIVISIONS_ID = '';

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
        {({event, rules}) => {
          const sheet = findRulesSheet(rules, route.params.divisionId);
          // A division that was created offline has no sheet yet.
          const divisions = event.divisions.filter(({id}) =>
            rules.divisions.some(({divisionId}) => divisionId === id),
          );
          const isReadOnly = event.state === 'complete';
          return (
            <>
              <DivisionChips
                divisions={[
                  {id: ALL_DIVISIONS_ID, name: t('allDivisions')},
                  ...divisions,
                ]}
                selectedId={sheet.divisionId ?? ALL_DIVISIONS_ID}
                onSelect={id =>
                  navigation.setParams({
                    divisionId: id === ALL_DIVISIONS_ID ? undefined : id,
                  })
                }
              />
              <ScreenScrollView onRefresh={query.refetch}>
                {isReadOnly && (
                  <Banner tone="neutral" message={t('detail.closed')} />
                )}
                <SelectedPresetCard
                  eventId={eventId}
                  sheet={sheet}
                  eventPreset={rules.event.preset}
                  isReadOnly={isReadOnly}
                />
                <ListCard>
                  {sheet.entries.map(entry => (
                    <EditableRuleEntry
                      key={entry.key}
                      eventId={eventId}
                      divisionId={sheet.divisionId}
                      entry={entry}
                      isReadOnly={isReadOnly}
                    />
                  ))}
                </ListCard>
                <TiebreakersCard rules={sheet.tiebreakers}>
                  {!isReadOnly && (
                    <TiebreakerActions event={event} sheet={sheet} />
                  )}
                </TiebreakersCard>
                <RulesDisclaimer />
              </ScreenScrollView>
              <ActionBar>
                <Button
                  label={t('common:actions.done')}
                  className="grow"
                  onPress={() => navigation.goBack()}
                />
              </ActionBar>
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
