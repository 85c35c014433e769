import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useEventNames} from '../../../hooks/events/useEventNames';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {GameView} from '../../../services/generated/api';
import {getSideName} from '../../../utils/gameFormat';
import {showOutcomeToast} from '../../games/showOutcomeToast';
import StandingsInclusionFields from './StandingsInclusionFields';

interface Props {
  game: GameView;
}

/** Saves each change at once, independently of the move. */
export default function StandingsInclusionSection({game}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const names = useEventNames(game.eventId);
  const setInclusion = useQueuedWrite('setStandingsInclusion', game.eventId);
  return (
    <StandingsInclusionFields
      getTeamName={side => getSideName(game, side, names)}
      value={{
        home: game.homeCountsInStandings,
        away: game.awayCountsInStandings,
      }}
      onChange={countsInStandings =>
        setInclusion.mutate(
          {gameId: game.id, countsInStandings},
          {
            onSuccess: outcome =>
              showOutcomeToast(outcome, t('standings.saved')),
          },
        )
      }
    />
  );
}
