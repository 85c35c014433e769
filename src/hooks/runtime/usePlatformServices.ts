import type {PlatformServices} from '../../platform/PlatformServices';
import {useAppRuntime} from './useAppRuntime';

export function usePlatformServices(): PlatformServices {
  return useAppRuntime().services;
}
