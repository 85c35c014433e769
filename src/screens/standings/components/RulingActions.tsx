import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/Button';
import {useDrawRuling} from '../../../hooks/standings/useDrawRuling';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {describeError} from '../../../refusals/describeError';
import type {RulingCase} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatTeamNames} from '../../../utils/standings/formatStandings';
import RulingOrderSheet from './RulingOrderSheet';

interface Props {
  eventId: string;
  rulingCase: RulingCase;
  title: string;
  names: EventNames;
}

export default function RulingActions({
  eventId,
  rulingCase,
  title,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const {divisionId, criterion, teamIds, canSkip, method} = rulingCase;
  const [openSheet, setOpenSheet] = useState<'order' | 'draw'>();
  const recordRuling = useQueuedWrite('recordRuling', eventId);
  const drawRuling = useDrawRuling(eventId);

  function closeSheet(): void {
    setOpenSheet(undefined);
    drawRuling.reset();
  }

  function saveOrder(orderedTeamIds: string[]): void {
    closeSheet();
    recordRuling.mutate({
      divisionId,
      criterion,
      teamIds: orderedTeamIds,
      method: 'recorded',
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {!method && canSkip && (
        <Button
          label={t('rulings.skip')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() =>
            recordRuling.mutate({
              divisionId,
              criterion,
              teamIds,
              method: 'skipped',
            })
          }
        />
      )}
      {!method && !canSkip && (
        <Button
          label={t('rulings.draw')}
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setOpenSheet('draw')}
        />
      )}
      <Button
        label={
          method === 'recorded'
            ? t('rulings.changeOrder')
            : t('rulings.enterOrder')
        }
        variant={method ? 'tonal' : 'primary'}
        size="small"
        className="grow"
        onPress={() => setOpenSheet('order')}
      />
      {openSheet === 'order' && (
        <RulingOrderSheet
          title={title}
          rulingCase={rulingCase}
          names={names}
          onSave={saveOrder}
          onClose={closeSheet}
        />
      )}
      <ConfirmSheet
        isOpen={openSheet === 'draw'}
        title={t('rulings.drawTitle')}
        message={t('rulings.drawMessage', {
          teams: formatTeamNames(teamIds, names),
        })}
        confirmLabel={t('rulings.drawConfirm')}
        isLoading={drawRuling.isPending}
        error={drawRuling.error ? describeError(drawRuling.error) : undefined}
        onConfirm={() => drawRuling.mutate(rulingCase, {onSuccess: closeSheet})}
        onClose={closeSheet}
      />
    </View>
  );
}
