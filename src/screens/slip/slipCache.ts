import type {SlipView} from '../../services/generated/api';
import {
  updateSlipState,
  useSlipStore,
  type CachedSlip,
} from '../../store/slipStore';

const MAX_RESPONSE_DELAY_MS = 20_000;
const MAX_CACHED_SLIP_COUNT = 10;

export function findCachedSlip(token: string): CachedSlip | undefined {
  return useSlipStore.getState().cachedSlips.find(slip => slip.token === token);
}

/** Caches and returns `view`, or returns the cached view if `view` arrived out of order. */
export function cacheSlipView(token: string, view: SlipView): SlipView {
  const cachedSlip = findCachedSlip(token);
  if (
    cachedSlip &&
    cachedSlip.view.revision > view.revision &&
    Date.now() - cachedSlip.updatedAt < MAX_RESPONSE_DELAY_MS
  ) {
    return cachedSlip.view;
  }
  updateSlipState(({cachedSlips}) => ({
    cachedSlips: [
      ...cachedSlips.filter(slip => slip.view.fieldId !== view.fieldId),
      {token, view, updatedAt: Date.now()},
    ].slice(-MAX_CACHED_SLIP_COUNT),
  }));
  return view;
}

/** The submissions of the slip's field then wait until its new slip is opened. */
export function removeCachedSlip(token: string): void {
  updateSlipState(({cachedSlips}) => ({
    cachedSlips: cachedSlips.filter(slip => slip.token !== token),
  }));
}
