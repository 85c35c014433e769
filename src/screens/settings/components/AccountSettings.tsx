import {useNavigation} from '@react-navigation/native';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import User from 'iconsax-react-native/dist/esm/User';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {useWriteQueueState} from '../../../hooks/writes/useWriteQueueState';
import {useSessionStore} from '../../../store/sessionStore';
import DeleteAccountButton from './DeleteAccountButton';
import SignOutButton from './SignOutButton';

export default function AccountSettings(): ReactElement {
  const {t} = useTranslation(['settings', 'writes']);
  const navigation = useNavigation();
  const session = useSessionStore(state => state.session);
  const unsentCount = useWriteQueueState(state => state.writes.length);

  if (!session) {
    return (
      <ListCard>
        <ListRow
          icon={User}
          title={t('account.signIn')}
          subtitle={t('account.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={User}
          title={t('account.signedIn')}
          subtitle={session.email}
        />
        {unsentCount > 0 && (
          <ListRow
            icon={Clock}
            tone="caution"
            title={t('writes:title')}
            subtitle={t('writes:waitingCount', {count: unsentCount})}
            onPress={() => navigation.navigate('PendingWrites')}
          />
        )}
      </ListCard>
      <View className="flex-row flex-wrap gap-2.5">
        <SignOutButton unsentCount={unsentCount} />
        <DeleteAccountButton email={session.email} />
      </View>
    </>
  );
}
