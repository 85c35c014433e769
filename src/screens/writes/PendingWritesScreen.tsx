import {useFocusEffect} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ActionBar from '../../components/layout/ActionBar';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import EmptyState from '../../components/states/EmptyState';
import Button from '../../components/ui/Button';
import {showToast} from '../../components/ui/showToast';
import {useAppRuntime} from '../../hooks/runtime/useAppRuntime';
import {useWriteQueueState} from '../../hooks/writes/useWriteQueueState';
import type {ScreenProps} from '../../navigation/types';
import PendingWriteList from './components/PendingWriteList';

export default function PendingWritesScreen({
  navigation,
}: ScreenProps<'PendingWrites'>): ReactElement {
  const {t} = useTranslation(['writes', 'common']);
  const {writeQueue} = useAppRuntime();
  const writes = useWriteQueueState(state => state.writes);
  const flushQueue = useMutation({
    mutationFn: () => writeQueue.flush(),
    onSuccess() {
      const [nextWrite] = writeQueue.store.getState().writes;
      if (nextWrite && !nextWrite.refusal) {
        showToast(t('stillUnsent'), 'info');
      }
    },
  });
  const [discardedWriteId, setDiscardedWriteId] = useState<string>();
  const discardedWrite = writes.find(write => write.id === discardedWriteId);
  const canSend = writes.length > 0 && !writes.some(write => write.refusal);

  // A correction ends when the director returns to this screen or navigates past it.
  useFocusEffect(
    useCallback(() => writeQueue.setEditedWrite(null), [writeQueue]),
  );
  useEffect(() => () => writeQueue.setEditedWrite(null), [writeQueue]);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      {writes.length > 0 ? (
        <PendingWriteList writes={writes} onDiscard={setDiscardedWriteId} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            artwork="complete"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{
              label: t('common:actions.done'),
              onPress: navigation.goBack,
            }}
          />
        </ScreenScrollView>
      )}
      {canSend && (
        <ActionBar>
          <Button
            label={t('sendNow')}
            isLoading={flushQueue.isPending}
            onPress={flushQueue.mutate}
            className="grow"
          />
        </ActionBar>
      )}
      {discardedWrite && (
        <ConfirmSheet
          isOpen
          isDestructive
          title={t('discardTitle')}
          message={t('discardMessage', {
            description: discardedWrite.description,
          })}
          confirmLabel={t('discardConfirm')}
          cancelLabel={t('discardCancel')}
          onConfirm={() => writeQueue.discardWrites([discardedWrite.id])}
          onClose={() => setDiscardedWriteId(undefined)}
        />
      )}
    </Screen>
  );
}
