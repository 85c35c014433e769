import {createContext} from 'react';

import type {AppRuntime} from './startAppRuntime';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);
