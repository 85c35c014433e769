import {useNavigation} from '@react-navigation/native';
import ArrowUp from 'iconsax-react-native/dist/esm/ArrowUp';
import Edit2 from 'iconsax-react-native/dist/esm/Edit2';
import Refresh2 from 'iconsax-react-native/dist/esm/Refresh2';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ActionSheet, {
  type SheetAction,
} from '../../../components/sheets/ActionSheet';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {TierBracketView, TierView} from '../../../services/generated/api';

export type TierSheetName = 'menu' | 'redraw' | 'delete';

interface Props {
  eventId: string;
  tier: TierView;
  bracket: TierBracketView | undefined;
  openSheet: TierSheetName | undefined;
  onSheetChange: (name: TierSheetName | undefined) => void;
}

export default function TierActionSheets({
  eventId,
  tier,
  bracket,
  openSheet,
  onSheetChange,
}: Props): ReactElement {
  const {t} = useTranslation('tiers', {keyPrefix: 'list'});
  const navigation = useNavigation();
  const moveTier = useQueuedWrite('moveTier', eventId);
  const discardTierGames = useQueuedWrite('discardTierGames', eventId);
  const deleteTier = useQueuedWrite('deleteTier', eventId);
  const {name, order} = tier;
  const reference = {tierId: tier.id, divisionId: tier.divisionId};
  const gameCount = bracket?.games.length ?? 0;
  const closeSheet = (): void => onSheetChange(undefined);

  function confirmRedraw(): void {
    closeSheet();
    discardTierGames.mutate(reference, {
      onSuccess: () => navigation.navigate('DryRun', {eventId}),
    });
  }

  function confirmDelete(): void {
    closeSheet();
    if (gameCount > 0) {
      discardTierGames.mutate(reference, {
        onSuccess: () => deleteTier.mutate(reference),
      });
    } else {
      deleteTier.mutate(reference);
    }
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('edit'),
      icon: Edit2,
      onPress: () => navigation.navigate('TierEdit', {eventId, ...reference}),
    },
    order > 0 && {
      label: t('moveUp'),
      icon: ArrowUp,
      onPress: () => moveTier.mutate({...reference, order: order - 1}),
    },
    gameCount > 0 &&
      !bracket?.hasStarted && {
        label: t('redraw'),
        icon: Refresh2,
        onPress: () => onSheetChange('redraw'),
      },
    !bracket?.hasStarted && {
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onSheetChange('delete'),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={name}
        actions={actions.filter(action => action !== false)}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'redraw'}
        title={t('redrawTitle', {name})}
        message={t('redrawMessage', {count: gameCount})}
        confirmLabel={t('redraw')}
        isDestructive
        onConfirm={confirmRedraw}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        title={t('deleteTitle', {name})}
        message={t('deleteMessage', {count: gameCount})}
        confirmLabel={t('deleteConfirm', {name})}
        isDestructive
        onConfirm={confirmDelete}
        onClose={closeSheet}
      />
    </>
  );
}
