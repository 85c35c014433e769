import type {DivisionView, EventView} from '../../services/generated/api';
import type {TierSettings} from '../../writes/definitions/bracketWrites';
import {normalizeSearchText} from '../normalizeSearchText';

/**
 * Returns the divisions other than `divisionId` that have no tier named `name`. The result is empty
 * for `seed_order` seeding, whose team ids belong to one division.
 */
export function listTierCopyDivisions(
  event: EventView,
  divisionId: string,
  {name, seeding}: Pick<TierSettings, 'name' | 'seeding'>,
): DivisionView[] {
  if (seeding.kind === 'seed_order') {
    return [];
  }
  const excludedIds = event.tiers
    .filter(
      tier => normalizeSearchText(tier.name) === normalizeSearchText(name),
    )
    .map(tier => tier.divisionId)
    .concat(divisionId);
  return event.divisions.filter(({id}) => !excludedIds.includes(id));
}
