import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const rulesRefusals = {
  unknown_preset: () => t('rules:refusals.unknownPreset'),
  unknown_tiebreaker_set: () => t('rules:refusals.unknownSet'),
  preset_sport_mismatch: ({divisionId}, {getDivisionName}) =>
    t('rules:refusals.sportMismatch', {division: getDivisionName(divisionId)}),
  stale_ruling: () => t('rules:refusals.staleRuling'),
  ruling_already_recorded: () => t('rules:refusals.rulingAlreadyRecorded'),
  ruling_method_not_allowed: () => t('rules:refusals.methodNotAllowed'),
  game_not_remaining: () => t('rules:refusals.gameNotRemaining'),
} satisfies RefusalMessages;
