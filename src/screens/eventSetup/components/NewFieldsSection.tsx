import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Stepper from '../../../components/fields/Stepper';
import FormTextField from '../../../components/form/FormTextField';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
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
      <ListCard>
        <ListRow
          title={t('fields.count')}
          trailing={
            <Stepper
              label={t('fields.count')}
              value={fields.length}
              minimum={1}
              maximum={MAX_FIELD_COUNT}
              onChange={changeFieldCount}
            />
          }
        />
      </ListCard>
      <View className="flex-row flex-wrap justify-between gap-y-3">
        {fields.map((field, index) => (
          <FormTextField
            key={field.id}
            control={control}
            name={`newFields.${index}.name`}
            label={t('fields.numberedLabel', {number: index + 1})}
            autoCapitalize="words"
            selectTextOnFocus
            className="w-[48%]"
          />
        ))}
      </View>
    </>
  );
}
