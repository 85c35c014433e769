import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ControlRow from '../../../components/fields/ControlRow';
import ReorderButtons from '../../../components/rules/ReorderButtons';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import type {RulingCase} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {moveItem} from '../../../utils/moveItem';

interface Props {
  title: string;
  rulingCase: RulingCase;
  names: EventNames;
  onSave: (teamIds: string[]) => void;
  onClose: () => void;
}

export default function RulingOrderSheet({
  title,
  rulingCase,
  names,
  onSave,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const [teamIds, setTeamIds] = useState(rulingCase.teamIds);

  return (
    <Sheet
      isOpen
      title={title}
      subtitle={t('rulings.orderHint')}
      hasUnsavedChanges={teamIds.join() !== rulingCase.teamIds.join()}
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
                {formatOrdinal(rulingCase.firstRank + index)}
              </Text>
            }
          />
        </ControlRow>
      ))}
      <Button label={t('rulings.saveOrder')} onPress={() => onSave(teamIds)} />
    </Sheet>
  );
}
