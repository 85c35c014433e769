import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FieldGrid from '../../../components/fields/FieldGrid';
import StepperRow from '../../../components/fields/StepperRow';
import FormTextField from '../../../components/form/FormTextField';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import Card from '../../../components/ui/Card';
import SectionHeader from '../../../components/ui/SectionHeader';
import {MAX_FIELD_COUNT} from '../../../utils/validation/eventSchemas';
import {
  DEFAULT_FIELD_COUNT,
  suggestFieldName,
  type EventForm,
} from '../eventFormValues';

interface Props {
  form: EventForm;
}

export default function NewFieldsSection({form}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'newFields'});

  function changeFieldCount(fieldCount: number): void {
    if (fieldCount > fields.length) {
      append(
        {name: suggestFieldName(form.getValues('newFields') ?? [])},
        {shouldFocus: false},
      );
    } else {
      remove(fieldCount);
    }
  }

  return (
    <>
      <SectionHeader
        title={t('fields.title')}
        variant="title"
        trailing={
          <DefaultValueLabel
            value={fields.length}
            defaultValue={DEFAULT_FIELD_COUNT}
          />
        }
      />
      <Card hasPadding={false} className="px-4 py-2">
        <StepperRow
          label={t('fields.count')}
          value={fields.length}
          minimum={1}
          maximum={MAX_FIELD_COUNT}
          onChange={changeFieldCount}
        />
      </Card>
      <FieldGrid>
        {fields.map((field, index) => (
          <FormTextField
            key={field.id}
            control={control}
            name={`newFields.${index}.name`}
            label={t('fields.numberedLabel', {number: index + 1})}
            autoCapitalize="words"
            selectTextOnFocus
          />
        ))}
      </FieldGrid>
    </>
  );
}
