import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import FormSheet from '../../../components/sheets/FormSheet';
import {extraInningsSchema} from '../../../utils/validation/ruleSchemas';
import type {RuleSheetProps} from '../RuleSheetProps';

interface Props extends RuleSheetProps {
  text: string;
}

export default function ExtraInningsSheet({
  text,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(extraInningsSchema),
    defaultValues: {text},
  });
  return (
    <FormSheet
      control={control}
      onSave={handleSubmit(form =>
        onSave({key: 'extra_innings', value: form.text}),
      )}
      {...sheetProps}>
      <FormTextField
        control={control}
        name="text"
        label={t('valueForm.extraInnings')}
        multiline
      />
    </FormSheet>
  );
}
