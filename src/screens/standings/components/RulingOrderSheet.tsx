import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ControlRow from '../../../components/fields/ControlRow';
import ReorderButtons from '../../../components/rules/ReorderButtons';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import type {Criterion} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {moveItem} from '../../../utils/moveItem';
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

  return (
    <Sheet
      isOpen
      title={t('orderTitle', {
        criterion: formatCriterion(criterion),
        rank: formatOrdinal(tie.firstRank),
      })}
      subtitle={t('orderHint')}
      hasUnsavedChanges={teamIds.join() !== tie.teamIds.join()}
      onClose={onClose}>
      {teamIds.map((teamId, index) => (
        <ControlRow
          key={teamId}
          control={
            <ReorderButtons
              name={names.getTeamName(teamId)}
              index={index}
              itemCount={teamIds.length}
              onMove={toIndex => setTeamIds(moveItem(teamIds, index, toIndex))}
            />
          }>
          <ListRow
            title={names.getTeamName(teamId)}
            leading={
              <Text color="foreground-subtle" className="min-w-8">
                {formatOrdinal(tie.firstRank + index)}
              </Text>
            }
          />
        </ControlRow>
      ))}
      <Button label={t('saveOrder')} onPress={() => onSave(teamIds)} />
    </Sheet>
  );
}
