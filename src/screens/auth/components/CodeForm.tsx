import {zodResolver} from '@hookform/resolvers/zod';
import Sms from 'iconsax-react-native/dist/esm/Sms';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import TextField from '../../../components/fields/TextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import {showToast} from '../../../components/ui/showToast';
import TextLink from '../../../components/ui/TextLink';
import {useRequestSignInCode} from '../../../hooks/auth/useRequestSignInCode';
import {useSignIn} from '../../../hooks/auth/useSignIn';
import type {ErrorHandler} from '../../../refusals/showErrorToast';
import {signInCodeSchema} from '../../../utils/validation/signInSchemas';
import SignInHero from './SignInHero';

interface Props {
  email: string;
  onChangeEmail: () => void;
}

export default function CodeForm({email, onChangeEmail}: Props): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signInCodeSchema),
    defaultValues: {code: ''},
    reValidateMode: 'onSubmit',
  });
  const {field, fieldState} = useController({
    control: form.control,
    name: 'code',
  });
  const showError: ErrorHandler = (_error, message) =>
    form.setError('code', {message});
  const signIn = useSignIn(showError);
  const requestCode = useRequestSignInCode(showError);

  const submitCode = form.handleSubmit(({code}) => {
    if (!signIn.isPending) {
      signIn.mutate({email, code});
    }
  });

  /** Submits at the last digit, so that an autofilled or pasted code needs no further press. */
  function changeCode(code: string): void {
    field.onChange(code);
    form.clearErrors();
    if (signInCodeSchema.safeParse({code}).success) {
      submitCode();
    }
  }

  function resendCode(): void {
    requestCode.mutate(email, {
      onSuccess() {
        form.reset();
        showToast(t('code.resent'));
      },
    });
  }

  return (
    <>
      <ScreenScrollView>
        <SignInHero
          isCompact
          icon={Sms}
          title={t('code.heading')}
          message={t('code.message', {email})}
        />
        <TextField
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          label={t('code.label')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="done"
          style={styles.codeInput}
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode()}
        />
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <TextLink label={t('code.resend')} onPress={resendCode} />
          <TextLink label={t('code.changeEmail')} onPress={onChangeEmail} />
        </View>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('code.submit')}
          isLoading={signIn.isPending}
          onPress={submitCode}
          className="grow"
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {letterSpacing: 8, textAlign: 'center'},
});
