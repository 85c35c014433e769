import {t} from 'i18next';

import {showToast} from '../../components/ui/showToast';
import type {WriteOutcome} from '../../writes/WriteQueue';

/** Confirms a sent write, and warns that families do not see a queued one yet. */
export function showOutcomeToast(
  outcome: WriteOutcome,
  sentMessage: string,
): void {
  if (outcome.status === 'sent') {
    showToast(sentMessage, 'success');
  } else {
    showToast(t('moves:queued'), 'info');
  }
}
