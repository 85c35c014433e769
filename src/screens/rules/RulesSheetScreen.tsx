import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionChips from '../../components/divisions/DivisionChips';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import RuleEntryValues from '../../components/rules/RuleEntryValues';
import RulesDisclaimer from '../../components/rules/RulesDisclaimer';
import TiebreakersCard from '../../components/rules/TiebreakersCard';
import QueryState from '../../components/states/QueryState';
import ListCard from '../../components/ui/ListCard';
import SectionHeader from '../../components/ui/SectionHeader';
import {useGetEventByCode} from '../../hooks/events/useGetEventByCode';
import {useEventWithRules} from '../../hooks/rules/useEventWithRules';
import type {ScreenProps} from '../../navigation/types';
import {findRulesSheet} from '../../utils/rules/findRulesSheet';
import {formatPresetName} from '../../utils/rules/formatCitation';
import RulesSkeleton from './components/RulesSkeleton';

export default function RulesSheetScreen({
  route,
  navigation,
}: ScreenProps<'RulesSheet'>): ReactElement {
  const {t} = useTranslation('rules');
  const query = useEventWithRules(useGetEventByCode(route.params.code));
  const divisions = query.data?.event.divisions ?? [];
  const division =
    divisions.find(({id}) => id === route.params.divisionId) ?? divisions[0];

  return (
    <Screen title={t('title')} subtitle={query.data?.event.name}>
      <DivisionChips
        divisions={divisions}
        selectedId={division?.id}
        onSelect={divisionId => navigation.setParams({divisionId})}
      />
      <QueryState query={query} skeleton={<RulesSkeleton />}>
        {({rules}) => {
          const {preset, entries, tiebreakers} = findRulesSheet(
            rules,
            division?.id,
          );
          return (
            <ScreenScrollView onRefresh={query.refetch}>
              {preset && <SectionHeader title={formatPresetName(preset)} />}
              <ListCard>
                {entries
                  .filter(entry => entry.values.length > 0)
                  .map(entry => (
                    <RuleEntryValues
                      key={entry.key}
                      entry={entry}
                      showsAges={!division}
                      isPublic
                    />
                  ))}
              </ListCard>
              <TiebreakersCard rules={tiebreakers} isPublic />
              <RulesDisclaimer />
            </ScreenScrollView>
          );
        }}
      </QueryState>
    </Screen>
  );
}
