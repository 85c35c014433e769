import type {Team} from '../services/generated/api';

const collator = new Intl.Collator('en-US');

/** Returns the teams that have not withdrawn, in alphabetical order. */
export function listActiveTeamsByName(teams: Team[]): Team[] {
  return teams
    .filter(team => !team.isWithdrawn)
    .sort((first, second) => collator.compare(first.name, second.name));
}
