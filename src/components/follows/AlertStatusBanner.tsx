import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAlertPermission} from '../../hooks/follows/useAlertPermission';
import Banner from '../ui/Banner';

interface Props {
  /** In the Inbox the banner appears only while alerts are off. */
  screen: 'inbox' | 'settings';
}

export default function AlertStatusBanner({
  screen,
}: Props): ReactElement | null {
  const {t} = useTranslation('follows');
  const {permission, enableAlerts} = useAlertPermission();

  if (permission === undefined) {
    return null;
  }
  if (permission === 'granted') {
    return screen === 'settings' ? (
      <Banner
        tone="accent"
        title={t('alerts.enabledTitle')}
        message={t('alerts.enabled')}
      />
    ) : null;
  }
  const isSupported = permission !== 'unsupported';
  return (
    <Banner
      title={t(`alerts.disabledTitle.${screen}`)}
      message={t(isSupported ? 'alerts.disabled' : 'alerts.unsupported')}
      action={
        isSupported
          ? {label: t('enableAlerts'), onPress: enableAlerts}
          : undefined
      }
    />
  );
}
