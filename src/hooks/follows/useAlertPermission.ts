import {useQuery} from '@tanstack/react-query';

import type {AlertPermission} from '../../platform/PlatformServices';
import {usePlatformServices} from '../runtime/usePlatformServices';

interface AlertPermissionState {
  /** Undefined until it has been read. */
  permission: AlertPermission | undefined;
  /** Shows the system prompt, or the system settings once the prompt has been declined. */
  enableAlerts: () => Promise<void>;
}

export function useAlertPermission(): AlertPermissionState {
  const {alerts} = usePlatformServices();
  const {data: permission, refetch} = useQuery({
    queryKey: ['alertPermission'],
    queryFn: alerts.getPermission,
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
    meta: {isPersisted: false},
  });

  async function enableAlerts(): Promise<void> {
    await (permission === 'denied'
      ? alerts.openSettings()
      : alerts.requestPermission());
    await refetch();
  }

  return {permission, enableAlerts};
}
