import {t} from 'i18next';

import {formatScoreLine} from '../utils/gameResult';
import {getSideNames} from '../utils/getSideNames';
import type {RefusalMessages} from './RefusalMessages';

export const resultRefusals = {
  tied_bracket_game: () => t('scoreForm:errors.tie'),
  undecided_teams: () => t('results:refusals.undecidedTeams'),
  cancelled_game: () => t('results:refusals.cancelledGame'),
  unneeded_game: () => t('results:refusals.unneededGame'),
  stale_score: ({gameId, expected, actual}, lookup) => {
    const teamNames = getSideNames(lookup.getGame(gameId), lookup);
    return actual
      ? t('results:refusals.staleScore', {
          expected: formatScoreLine(teamNames, expected),
          actual: formatScoreLine(teamNames, actual),
        })
      : t('results:refusals.missingScore');
  },
} satisfies RefusalMessages;
