import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/Button';
import {showToast} from '../../../components/ui/showToast';
import {useDeleteAccount} from '../../../hooks/auth/useDeleteAccount';

export default function DeleteAccountButton({
  email,
}: {
  email: string;
}): ReactElement {
  const {t} = useTranslation('settings');
  const [isConfirming, setIsConfirming] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const deleteAccount = useDeleteAccount(
    () => showToast(t('deleteAccount.done')),
    (_error, message) => setErrorMessage(message),
  );

  function closeSheet(): void {
    setIsConfirming(false);
    setErrorMessage(undefined);
  }

  return (
    <>
      <Button
        label={t('deleteAccount.action')}
        variant="dangerTonal"
        size="small"
        onPress={() => setIsConfirming(true)}
        className="grow"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('deleteAccount.title')}
        message={t('deleteAccount.message', {email})}
        confirmLabel={t('deleteAccount.confirm')}
        isLoading={deleteAccount.isPending}
        error={errorMessage}
        onConfirm={deleteAccount.mutate}
        onClose={closeSheet}
      />
    </>
  );
}
