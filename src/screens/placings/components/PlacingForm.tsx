import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import Stepper from '../../../components/fields/Stepper';
import Button from '../../../components/ui/Button';
import ListRow from '../../../components/ui/ListRow';
import type {Placing} from '../../../services/generated/api';
import type {PlacingEntry} from '../placingEntries';

interface Props {
  entry: PlacingEntry;
  teamCount: number;
  onSet: (placing: Placing) => void;
  onClear: () => void;
}

export default function PlacingForm({
  entry,
  teamCount,
  onSet,
  onClear,
}: Props): ReactElement {
  const {t} = useTranslation('closeEvent');
  const [rank, setRank] = useState(entry.placing.place);
  return (
    <>
      <ListRow
        title={t('place')}
        trailing={
          <Stepper
            label={t('place')}
            value={rank}
            minimum={1}
            maximum={teamCount}
            onChange={setRank}
          />
        }
      />
      <Button
        label={t('setPlace')}
        onPress={() => onSet({...entry.placing, place: rank})}
      />
      {entry.origin === 'manual' && (
        <Button variant="tonal" label={t('clearPlace')} onPress={onClear} />
      )}
    </>
  );
}
