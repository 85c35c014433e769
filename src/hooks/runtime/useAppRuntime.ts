import {useContext} from 'react';

import {AppRuntimeContext} from '../../runtime/AppRuntimeContext';
import type {AppRuntime} from '../../runtime/startAppRuntime';

export function useAppRuntime(): AppRuntime {
  const runtime = useContext(AppRuntimeContext);
  if (!runtime) {
    throw new Error('useAppRuntime was called outside AppRuntimeProvider');
  }
  return runtime;
}
