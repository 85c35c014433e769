import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import SectionHeader from '../../components/ui/SectionHeader';
import AccountSettings from './components/AccountSettings';
import FollowSettings from './components/FollowSettings';
import PrivacyStatement from './components/PrivacyStatement';

export default function SettingsScreen(): ReactElement {
  const {t} = useTranslation('settings');

  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <FollowSettings />
        <SectionHeader title={t('account.heading')} />
        <AccountSettings />
        <SectionHeader title={t('privacy.heading')} />
        <PrivacyStatement />
      </ScreenScrollView>
    </Screen>
  );
}
