import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import EmptyState from '../../../components/states/EmptyState';
import type {RootNavigation} from '../../../navigation/types';
import type {EventView, GameView} from '../../../services/generated/api';
import {isGamePlayable} from '../../../utils/gameResult';

type UnavailableReason =
  'draft' | 'complete' | 'cancelled' | 'unneeded' | 'undecided';

interface Props {
  reason: UnavailableReason;
  eventId: string;
  gameId: string;
}

export function findUnavailableReason(
  {state}: EventView,
  game: GameView,
): UnavailableReason | undefined {
  if (state === 'draft' || state === 'complete') {
    return state;
  }
  if (game.status === 'cancelled') {
    return 'cancelled';
  }
  if (!game.isNeeded) {
    return 'unneeded';
  }
  return isGamePlayable(game) ? undefined : 'undecided';
}

export default function ScoreUnavailableState({
  reason,
  eventId,
  gameId,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const navigation = useNavigation<RootNavigation>();

  function openNextScreen(): void {
    if (reason === 'undecided') {
      navigation.navigate('BracketSlotAssignment', {eventId, gameId});
    } else {
      navigation.popTo(reason === 'draft' ? 'EventDashboard' : 'Games', {
        eventId,
      });
    }
  }

  return (
    <ScreenScrollView>
      <EmptyState
        artwork={reason === 'undecided' ? 'bracket' : 'schedule'}
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
        action={{
          label: t(`unavailable.${reason}.action`),
          onPress: openNextScreen,
        }}
      />
    </ScreenScrollView>
  );
}
