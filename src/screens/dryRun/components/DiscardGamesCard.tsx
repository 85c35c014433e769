import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {useDiscardGames} from '../../../hooks/scheduling/useDiscardGames';
import {describeError} from '../../../refusals/describeError';

interface Props {
  eventId: string;
  onDiscarded: () => void;
}

export default function DiscardGamesCard({
  eventId,
  onDiscarded,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useDiscardGames(eventId);

  function closeSheet(): void {
    setIsConfirming(false);
    mutation.reset();
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={Refresh2}
          tone="neutral"
          title={t('discard.title')}
          subtitle={t('discard.subtitle')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('discard.confirmTitle')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        isDestructive
        isLoading={mutation.isPending}
        error={mutation.error ? describeError(mutation.error) : undefined}
        onConfirm={() => mutation.mutate(undefined, {onSuccess: onDiscarded})}
        onClose={closeSheet}
      />
    </>
  );
}
