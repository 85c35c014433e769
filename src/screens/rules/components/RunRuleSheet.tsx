import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FieldGrid from '../../../components/fields/FieldGrid';
import FormNumberField from '../../../components/form/FormNumberField';
import FormSheet from '../../../components/sheets/FormSheet';
import Text from '../../../components/ui/Text';
import type {RunRuleThreshold} from '../../../services/generated/api';
import {runRuleSchema} from '../../../utils/validation/ruleSchemas';
import type {RuleSheetProps} from '../RuleSheetProps';

const MIN_INNING_COUNT = 6;

interface Props extends RuleSheetProps {
  thresholds: RunRuleThreshold[];
}

export default function RunRuleSheet({
  thresholds,
  onSave,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('rules');
  const leadsByInning = new Map(
    thresholds.map(({afterInning, runLead}) => [afterInning, runLead]),
  );
  const initialLeads = Array.from(
    {length: Math.max(MIN_INNING_COUNT, ...leadsByInning.keys())},
    (_, index) => leadsByInning.get(index + 1) ?? null,
  );
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(runRuleSchema),
    defaultValues: {runLeads: initialLeads},
  });
  const submitForm = handleSubmit(({runLeads}) =>
    onSave({
      key: 'run_rule',
      value: runLeads.flatMap((runLead, index) =>
        runLead === null ? [] : {runLead, afterInning: index + 1},
      ),
    }),
  );

  return (
    <FormSheet control={control} onSave={submitForm} {...sheetProps}>
      <Text>{t('valueForm.runRuleHint')}</Text>
      <FieldGrid>
        {initialLeads.map((_, index) => (
          <FormNumberField
            key={index}
            control={control}
            name={`runLeads.${index}`}
            label={t('valueForm.runLead', {inning: index + 1})}
          />
        ))}
      </FieldGrid>
    </FormSheet>
  );
}
