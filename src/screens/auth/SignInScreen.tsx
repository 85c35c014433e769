import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Screen from '../../components/layout/Screen';
import {useSessionStore} from '../../store/sessionStore';
import CodeForm from './components/CodeForm';
import EmailForm from './components/EmailForm';

/** Shown as the SignIn route, and in place of any director screen while there is no session. */
export default function SignInScreen(): ReactElement {
  const {t} = useTranslation('auth');
  const navigation = useNavigation();
  const route = useRoute();
  const {session, expiredEmail} = useSessionStore();
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  useEffect(() => {
    if (session && route.name === 'SignIn') {
      navigation.dispatch(StackActions.replace('MyEvents'));
    }
  }, [session, route.name, navigation]);

  function showCodeForm(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Screen title={t('title')}>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm defaultEmail={email} onCodeSent={showCodeForm} />
      )}
    </Screen>
  );
}
