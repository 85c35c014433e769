import {zodResolver} from '@hookform/resolvers/zod';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import Lock1 from 'iconsax-react-native/dist/esm/Lock1';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import {useRequestSignInCode} from '../../../hooks/auth/useRequestSignInCode';
import {useSessionStore} from '../../../store/sessionStore';
import {signInEmailSchema} from '../../../utils/validation/signInSchemas';
import SignInHero from './SignInHero';

interface Props {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export default function EmailForm({
  defaultEmail,
  onCodeSent,
}: Props): ReactElement {
  const {t} = useTranslation('auth');
  const expiredEmail = useSessionStore(state => state.expiredEmail);
  const form = useForm({
    resolver: zodResolver(signInEmailSchema),
    defaultValues: {email: defaultEmail},
  });
  const requestCode = useRequestSignInCode((_error, message) =>
    form.setError('email', {message}),
  );

  const submitEmail = form.handleSubmit(({email}) => {
    if (!requestCode.isPending) {
      requestCode.mutate(email, {onSuccess: () => onCodeSent(email)});
    }
  });

  return (
    <>
      <ScreenScrollView>
        {expiredEmail ? (
          <SignInHero
            isCompact
            icon={Lock1}
            title={t('expired.heading')}
            message={t('expired.message', {email: expiredEmail})}
          />
        ) : (
          <SignInHero
            icon={Cup}
            title={t('email.heading')}
            message={t('email.message')}
          />
        )}
        <FormTextField
          control={form.control}
          name="email"
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          hint={expiredEmail ? undefined : t('email.hint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => submitEmail()}
        />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('email.submit')}
          isLoading={requestCode.isPending}
          onPress={submitEmail}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
