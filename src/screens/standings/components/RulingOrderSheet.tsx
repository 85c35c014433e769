import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Sheet from '../../../components/sheets/Sheet';
import TeamOrderList from '../../../components/standings/TeamOrderList';
import Button from '../../../components/ui/Button';
import {useBlockUnload} from '../../../hooks/ui/useBlockUnload';
import type {Criterion} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {formatCriterion} from '../../../utils/rules/formatTiebreakers';
import type {Tie} from '../ties';

interface Props {
  tie: Tie;
  criterion: Criterion;
  names: EventNames;
  onSave: (teamIds: string[]) => void;
  onClose: () => void;
}

export default function RulingOrderSheet({
  tie,
  criterion,
  names,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('rulings');
  const [teamIds, setTeamIds] = useState(tie.teamIds);
  const hasUnsavedChanges = teamIds.join() !== tie.teamIds.join();
  useBlockUnload(hasUnsavedChanges);

  return (
    <Sheet
      isOpen
      title={t('orderTitle', {
        criterion: formatCriterion(criterion),
        rank: formatOrdinal(tie.firstRank),
      })}
      subtitle={t('orderHint')}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}>
      <TeamOrderList
        teamIds={teamIds}
        getTeamName={names.getTeamName}
        firstRank={tie.firstRank}
        onChange={setTeamIds}
      />
      <Button label={t('saveOrder')} onPress={() => onSave(teamIds)} />
    </Sheet>
  );
}
