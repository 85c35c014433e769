import type {
  BracketGameView,
  BracketsView,
  SeedingIssue,
  TierBracketView,
} from '../../services/generated/api';

function listTierBrackets(view: BracketsView): TierBracketView[] {
  return view.divisions.flatMap(division => division.tiers);
}

/** Returns undefined for a tier whose creation is still queued. */
export function findTierBracket(
  view: BracketsView,
  tierId: string | undefined,
): TierBracketView | undefined {
  return listTierBrackets(view).find(tier => tier.tierId === tierId);
}

export function findBracketGame(
  view: BracketsView,
  gameId: string,
): BracketGameView | undefined {
  return listTierBrackets(view)
    .flatMap(tier => tier.games)
    .find(game => game.id === gameId);
}

export function listSeedingIssues(
  view: BracketsView,
  divisionId: string,
): SeedingIssue[] {
  return (
    view.divisions.find(division => division.divisionId === divisionId)
      ?.issues ?? []
  );
}

/** True when the director chose one of the game's teams or kept it as played. */
export function hasLockedSlot({homeSlot, awaySlot}: BracketGameView): boolean {
  return homeSlot.isLocked || awaySlot.isLocked;
}
