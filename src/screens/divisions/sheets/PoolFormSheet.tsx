import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormTextField from '../../../components/form/FormTextField';
import FormSheet from '../../../components/sheets/FormSheet';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import {createSheetErrorHandler} from '../../../refusals/createSheetErrorHandler';
import type {EventView, Pool} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import {poolSchema} from '../../../utils/validation/setupSchemas';

const POOL_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

interface Props {
  event: EventView;
  divisionId: string;
  /** Undefined creates a pool. */
  pool: Pool | undefined;
  onDelete: (pool: Pool) => void;
  onClose: () => void;
}

export default function PoolFormSheet({
  event,
  divisionId,
  pool,
  onDelete,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const refusedPool = useRefusedInput(pool ? 'renamePool' : 'createPool');
  const usedNames = event.pools
    .filter(other => other.divisionId === divisionId)
    .map(other => other.name);
  const suggestedName = POOL_LETTERS.map(letter =>
    t('pool.defaultName', {letter}),
  ).find(name => !usedNames.includes(name));
  const form = useForm({
    resolver: zodResolver(poolSchema),
    defaultValues: {name: (refusedPool ?? pool)?.name ?? suggestedName ?? ''},
  });
  const onError = createSheetErrorHandler(form);
  const createPool = useQueuedWrite('createPool', event.id, {onError});
  const renamePool = useQueuedWrite('renamePool', event.id, {onError});

  const savePool = form.handleSubmit(({name}) => {
    if (pool) {
      renamePool.mutate(
        {...pool, name, previous: {name: pool.name}},
        {onSuccess: onClose},
      );
    } else {
      createPool.mutate(
        {id: refusedPool?.id ?? createId(), divisionId, name},
        {onSuccess: onClose},
      );
    }
  });

  return (
    <FormSheet
      title={pool ? t('pool.edit', {name: pool.name}) : t('add.pool')}
      control={form.control}
      isSaving={createPool.isPending || renamePool.isPending}
      deleteAction={
        pool && {label: t('pool.delete'), onPress: () => onDelete(pool)}
      }
      onSave={savePool}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('pool.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
    </FormSheet>
  );
}
