import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import StepperRow from '../../../components/fields/StepperRow';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import type {Placing} from '../../../services/generated/api';
import type {PlacingEntry} from '../placingEntries';

interface Props {
  entry: PlacingEntry;
  teamName: string;
  teamCount: number;
  onSet: (placing: Placing) => void;
  onClear: () => void;
  onClose: () => void;
}

/** Edits one team's placing. It is open while mounted. */
export default function PlacingSheet({
  entry,
  teamName,
  teamCount,
  onSet,
  onClear,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('closeEvent');
  const [rank, setRank] = useState(entry.placing.place);

  function savePlacing(): void {
    onSet({...entry.placing, place: rank});
    onClose();
  }

  function clearPlacing(): void {
    onClear();
    onClose();
  }

  return (
    <Sheet isOpen title={teamName} subtitle={t('placeHint')} onClose={onClose}>
      <StepperRow
        label={t('place')}
        value={rank}
        minimum={1}
        maximum={teamCount}
        onChange={setRank}
      />
      <Button label={t('setPlace')} onPress={savePlacing} className="mt-2" />
      {entry.origin === 'manual' && (
        <Button
          variant="tonal"
          label={t('clearPlace')}
          onPress={clearPlacing}
        />
      )}
    </Sheet>
  );
}
