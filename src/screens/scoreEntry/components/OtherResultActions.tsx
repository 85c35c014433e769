import {useNavigation} from '@react-navigation/native';
import Eraser from 'iconsax-react-native/dist/esm/Eraser';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import People from 'iconsax-react-native/dist/esm/People';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Sheet from '../../../components/sheets/Sheet';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import type {GameView, ResultChange} from '../../../services/generated/api';
import {SIDES, type TeamNames} from '../../../utils/gameResult';
import {hasStarted} from '../../../utils/gameSelectors';

interface Props {
  game: GameView;
  teamNames: TeamNames;
  forfeitRuns: number;
  onChange: (change: ResultChange) => void;
}

export default function OtherResultActions({
  game,
  teamNames,
  forfeitRuns,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'forfeit' | 'reset'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  function submitChange(change: ResultChange): void {
    closeSheet();
    onChange(change);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Flag}
          tone="neutral"
          title={t('forfeit.action')}
          onPress={() => setOpenSheet('forfeit')}
        />
        {hasStarted(game) && (
          <ListRow
            icon={Eraser}
            tone="danger"
            title={t('reset.action')}
            subtitle={t('reset.hint')}
            onPress={() => setOpenSheet('reset')}
          />
        )}
        {!hasStarted(game) && game.kind === 'bracket' && (
          <ListRow
            icon={People}
            tone="neutral"
            title={t('scoreEntry.changeTeams')}
            onPress={() =>
              navigation.navigate('BracketSlotAssignment', {
                eventId: game.eventId,
                gameId: game.id,
              })
            }
          />
        )}
      </ListCard>
      <Sheet
        isOpen={openSheet === 'forfeit'}
        title={t('forfeit.title')}
        subtitle={t('forfeit.message', {runs: forfeitRuns})}
        onClose={closeSheet}>
        {SIDES.map(side => (
          <Button
            key={side}
            label={t('forfeit.confirm', {team: teamNames[side]})}
            variant="secondary"
            onPress={() => submitChange({kind: 'forfeit', forfeitedBy: side})}
          />
        ))}
        <Button
          label={t('common:actions.cancel')}
          variant="tonal"
          onPress={closeSheet}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'reset'}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        isDestructive
        onConfirm={() => submitChange({kind: 'reset'})}
        onClose={closeSheet}
      />
    </>
  );
}
