import {useEffect} from 'react';
import {usePlatformServices} from '../runtime/usePlatformServices';

/** Makes a browser ask before it reloads or closes the page while `isBlocked` is true. */
export function useBlockUnload(isBlocked: boolean): void {
  const {blockUnload} = usePlatformServices();
  useEffect(
    () => (isBlocked ? blockUnload() : undefined),
    [isBlocked, blockUnload],
  );
}
