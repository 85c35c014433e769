import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import FormSheet from '../../../components/sheets/FormSheet';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {createSheetErrorHandler} from '../../../refusals/createSheetErrorHandler';
import type {EventView, Field} from '../../../services/generated/api';
import {fieldSchema} from '../../../utils/validation/eventSchemas';

interface Props {
  event: EventView;
  /** A field that `event` does not have is created. */
  field: Field;
  onDelete: (field: Field) => void;
  onClose: () => void;
}

export default function FieldNameSheet({
  event,
  field,
  onDelete,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  const [storedField] = useState(() =>
    event.venue.fields.find(({id}) => id === field.id),
  );
  const form = useForm({
    resolver: zodResolver(fieldSchema),
    defaultValues: {name: field.name},
  });
  const onError = createSheetErrorHandler(form);
  const createField = useQueuedWrite('createField', event.id, {onError});
  const renameField = useQueuedWrite('renameField', event.id, {onError});

  const saveField = form.handleSubmit(({name}) => {
    if (storedField) {
      renameField.mutate(
        {id: field.id, name, previous: {name: storedField.name}},
        {onSuccess: onClose},
      );
    } else {
      createField.mutate({id: field.id, name}, {onSuccess: onClose});
    }
  });

  return (
    <FormSheet
      title={
        storedField
          ? t('fields.edit', {name: storedField.name})
          : t('fields.add')
      }
      control={form.control}
      saveLabel={t('fields.save')}
      isSaving={createField.isPending || renameField.isPending}
      deleteAction={
        storedField && {
          label: t('fields.delete'),
          onPress: () => onDelete(storedField),
        }
      }
      onSave={saveField}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
