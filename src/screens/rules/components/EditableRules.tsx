import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DivisionChips from '../../../components/divisions/DivisionChips';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import RulesDisclaimer from '../../../components/rules/RulesDisclaimer';
import TiebreakersCard from '../../../components/rules/TiebreakersCard';
import Banner from '../../../components/ui/Banner';
import ListCard from '../../../components/ui/ListCard';
import type {EventView, RulesView} from '../../../services/generated/api';
import {findRulesSheet} from '../../../utils/rules/findRulesSheet';
import EditableRuleEntry from './EditableRuleEntry';
import SelectedPresetCard from './SelectedPresetCard';
import TiebreakerActions from './TiebreakerActions';

const ALL_DIVISIONS_ID = '';

interface Props {
  event: EventView;
  rules: RulesView;
  /** Undefined selects the rules of the whole event. */
  selectedDivisionId: string | undefined;
  onSelectDivision: (divisionId: string | undefined) => void;
  onRefresh: () => Promise<void>;
}

export default function EditableRules({
  event,
  rules,
  selectedDivisionId,
  onSelectDivision,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const sheet = findRulesSheet(rules, selectedDivisionId);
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
          onSelectDivision(id === ALL_DIVISIONS_ID ? undefined : id)
        }
      />
      <ScreenScrollView onRefresh={onRefresh}>
        {isReadOnly && <Banner tone="neutral" message={t('detail.closed')} />}
        <SelectedPresetCard
          eventId={event.id}
          sheet={sheet}
          eventPreset={rules.event.preset}
          isReadOnly={isReadOnly}
        />
        <ListCard>
          {sheet.entries.map(entry => (
            <EditableRuleEntry
              key={entry.key}
              eventId={event.id}
              divisionId={sheet.divisionId}
              entry={entry}
              isReadOnly={isReadOnly}
            />
          ))}
        </ListCard>
        <TiebreakersCard rules={sheet.tiebreakers}>
          {!isReadOnly && <TiebreakerActions event={event} sheet={sheet} />}
        </TiebreakersCard>
        <RulesDisclaimer />
      </ScreenScrollView>
    </>
  );
}
