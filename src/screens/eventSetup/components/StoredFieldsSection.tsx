import AddCircle from 'iconsax-react-native/dist/esm/AddCircle';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmWriteSheet from '../../../components/sheets/ConfirmWriteSheet';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {EventView, Field} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import {MAX_FIELD_COUNT} from '../../../utils/validation/eventSchemas';
import {suggestFieldName} from '../eventFormValues';
import FieldNameSheet from './FieldNameSheet';

interface Props {
  event: EventView;
}

/** The fields of an existing event. Each change is saved from its own sheet. */
export default function StoredFieldsSection({event}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  const {fields} = event.venue;
  const refusedCreate = useRefusedInput('createField');
  const refusedRename = useRefusedInput('renameField');
  const [editedField, setEditedField] = useState(
    refusedCreate ?? refusedRename,
  );
  const [deletedField, setDeletedField] = useState<Field>();

  function confirmDeletion(field: Field): void {
    setEditedField(undefined);
    setDeletedField(field);
  }

  return (
    <>
      <SectionHeader title={t('fields.title')} variant="title" />
      <ListCard>
        {fields.map(field => (
          <ListRow
            key={field.id}
            title={field.name}
            accessibilityLabel={t('fields.edit', {name: field.name})}
            onPress={() => setEditedField(field)}
          />
        ))}
        {fields.length < MAX_FIELD_COUNT && (
          <ListRow
            title={t('fields.add')}
            icon={AddCircle}
            tone="accent"
            onPress={() =>
              setEditedField({id: createId(), name: suggestFieldName(fields)})
            }
          />
        )}
      </ListCard>
      {editedField && (
        <FieldNameSheet
          event={event}
          field={editedField}
          onDelete={confirmDeletion}
          onClose={() => setEditedField(undefined)}
        />
      )}
      {deletedField && (
        <ConfirmWriteSheet
          eventId={event.id}
          type="deleteField"
          input={deletedField}
          title={t('fields.deleteTitle', {name: deletedField.name})}
          message={t('fields.deleteMessage')}
          confirmLabel={t('fields.delete')}
          onClose={() => setDeletedField(undefined)}
        />
      )}
    </>
  );
}
