import type {Placing, PlacingGroup} from '../../services/generated/api';

export interface PlacingEntry {
  placing: Placing;
  origin: 'results' | 'suggested' | 'manual';
}

/** Returns the rows of `group` with the director's `manualPlacings` applied, best first. */
export function listPlacingEntries(
  {divisionId, tierId, placings}: PlacingGroup,
  manualPlacings: Placing[],
): PlacingEntry[] {
  const manualTeamIds = new Set(manualPlacings.map(({teamId}) => teamId));
  const manualEntries = manualPlacings
    .filter(
      placing => placing.divisionId === divisionId && placing.tierId === tierId,
    )
    .map((placing): PlacingEntry => ({placing, origin: 'manual'}));
  const proposedEntries = placings
    .filter(({teamId}) => !manualTeamIds.has(teamId))
    .map(({teamId, place, isDecided}): PlacingEntry => ({
      placing: {divisionId, tierId, teamId, place},
      origin: isDecided ? 'results' : 'suggested',
    }));
  return [...manualEntries, ...proposedEntries].sort(
    (first, second) => first.placing.place - second.placing.place,
  );
}

export function listSuggestedPlacings(entries: PlacingEntry[]): Placing[] {
  return entries
    .filter(({origin}) => origin === 'suggested')
    .map(({placing}) => placing);
}
