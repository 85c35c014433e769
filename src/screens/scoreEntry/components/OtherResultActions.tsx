import {useNavigation} from '@react-navigation/native';
import Eraser from 'iconsax-react-native/dist/esm/Eraser';
import Flag from 'iconsax-react-native/dist/esm/Flag';
import People from 'iconsax-react-native/dist/esm/People';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import type {GameView, ResultChange} from '../../../services/generated/api';
import type {TeamNames} from '../../../utils/gameResult';
import {hasStarted} from '../../../utils/gameSelectors';
import ForfeitSheet from './ForfeitSheet';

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
  const {t} = useTranslation('results');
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
      <ForfeitSheet
        isOpen={openSheet === 'forfeit'}
        teamNames={teamNames}
        forfeitRuns={forfeitRuns}
        onSelect={forfeitedBy => submitChange({kind: 'forfeit', forfeitedBy})}
        onClose={closeSheet}
      />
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
