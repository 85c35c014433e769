import type {Ruling} from '../../services/generated/api';

/** Returns a key that is equal for a ruling and its case, whatever the order of the teams. */
export function getTieKey({
  criterion,
  teamIds,
}: Pick<Ruling, 'criterion' | 'teamIds'>): string {
  return [criterion, ...[...teamIds].sort()].join();
}
