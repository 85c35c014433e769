import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormNumberField from '../../../components/form/FormNumberField';
import FormSheet from '../../../components/sheets/FormSheet';
import {
  numberRuleSchema,
  type NumberRuleForm,
} from '../../../utils/validation/ruleSchemas';
import type {RuleSheetProps} from '../RuleSheetProps';

interface Props extends RuleSheetProps {
  ruleKey: NumberRuleForm['key'];
  value: number | null;
}

export default function NumberRuleSheet({
  ruleKey: key,
  value,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const {control, handleSubmit} = useForm<NumberRuleForm>({
    resolver: zodResolver(numberRuleSchema),
    // A rule that is not set starts blank, which the schema then rejects.
    defaultValues: {key, value} as NumberRuleForm,
  });
  const submitForm = handleSubmit(rule => onSave(rule));

  return (
    <FormSheet control={control} onSave={submitForm} {...sheetProps}>
      <FormNumberField
        control={control}
        name="value"
        label={t(`valueForm.labels.${key}`)}
        hint={
          key === 'time_limit_minutes'
            ? t('valueForm.timeLimitHint')
            : undefined
        }
        allowsDecimals={
          key === 'pitching_distance_feet' || key === 'base_distance_feet'
        }
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
