import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';

import type {PlatformServices} from '../platform/PlatformServices';
import {AppRuntimeContext} from './AppRuntimeContext';
import {startAppRuntime, type AppRuntime} from './startAppRuntime';

interface AppRuntimeProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

/** Renders `children` once the session and the queue are read. A failure reaches the error boundary. */
export default function AppRuntimeProvider({
  services,
  children,
}: AppRuntimeProviderProps): ReactNode {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [startError, setStartError] = useState<unknown>(null);

  useEffect(() => {
    const startup = startAppRuntime(services);
    startup.then(setRuntime, setStartError);

    return () => {
      startup.then(startedRuntime => startedRuntime.stop(), setStartError);
    };
  }, [services]);

  if (startError) {
    throw startError;
  }

  return (
    runtime && (
      <AppRuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          {children}
        </QueryClientProvider>
      </AppRuntimeContext>
    )
  );
}
