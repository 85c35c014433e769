import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import type {DivisionView, EventView} from '../../../services/generated/api';
import {findChanges} from '../../../utils/findChanges';
import {listFieldOptions, listFieldShortcuts} from '../constraintOptions';
import MultiSelectSheet from './MultiSelectSheet';

interface Props {
  event: EventView;
}

export default function DivisionFieldsSection({event}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const names = useEventNames(event.id);
  const refusedInput = useRefusedInput('updateDivision');
  const getRefusedFieldIds = ({id}: DivisionView): string[] | undefined =>
    id === refusedInput?.divisionId ? refusedInput.changes.fieldIds : undefined;
  const [openDivision, setOpenDivision] = useState(
    event.divisions.find(getRefusedFieldIds),
  );
  const updateDivision = useQueuedWrite('updateDivision', event.id, {
    onError: () => {},
  });

  return (
    <>
      <SectionHeader title={t('constraints.fields.title')} />
      <ListCard>
        {event.divisions.map(division => (
          <ListRow
            key={division.id}
            title={division.name}
            value={
              division.fieldIds.map(names.getFieldName).join(', ') ||
              t('constraints.fields.all')
            }
            onPress={() => setOpenDivision(division)}
          />
        ))}
      </ListCard>
      {openDivision && (
        <MultiSelectSheet
          title={t('constraints.fields.sheetTitle', {
            division: openDivision.name,
          })}
          subtitle={t('constraints.fields.hint')}
          options={listFieldOptions(event)}
          initialValues={
            getRefusedFieldIds(openDivision) ?? openDivision.fieldIds
          }
          shortcuts={listFieldShortcuts(event, openDivision.id)}
          onSave={fieldIds =>
            updateDivision.mutateAsync({
              divisionId: openDivision.id,
              ...findChanges(openDivision, {fieldIds}),
            })
          }
          onClose={() => setOpenDivision(undefined)}
        />
      )}
    </>
  );
}
