import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Button from '../../../components/ui/Button';
import {showToast} from '../../../components/ui/showToast';
import {useSignOut} from '../../../hooks/auth/useSignOut';

export default function SignOutButton({
  unsentCount,
}: {
  unsentCount: number;
}): ReactElement {
  const {t} = useTranslation('settings');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  async function completeSignOut(): Promise<void> {
    await signOut();
    showToast(t('signOut.done'));
  }

  return (
    <>
      <Button
        label={t('signOut.action')}
        variant="secondary"
        size="small"
        onPress={
          unsentCount > 0 ? () => setIsConfirming(true) : completeSignOut
        }
        className="grow"
      />
      <ConfirmSheet
        isOpen={isConfirming && unsentCount > 0}
        isDestructive
        title={t('signOut.title', {count: unsentCount})}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        cancelLabel={t('signOut.cancel')}
        onConfirm={completeSignOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
