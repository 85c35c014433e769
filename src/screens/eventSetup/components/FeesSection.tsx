import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FieldGrid from '../../../components/fields/FieldGrid';
import FormNumberField from '../../../components/form/FormNumberField';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import type {EventForm} from '../eventFormValues';

interface Props {
  form: EventForm;
}

export default function FeesSection({form}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  return (
    <>
      <SectionHeader title={t('fees.title')} variant="title" />
      <FieldGrid>
        {(['entry', 'gate'] as const).map(kind => (
          <FormNumberField
            key={kind}
            control={form.control}
            name={`${kind}Fee`}
            label={t(`fees.${kind}`)}
            hint={t(`fees.${kind}Hint`)}
            prefix="$"
            allowsDecimals
          />
        ))}
      </FieldGrid>
      <Text variant="caption" color="foreground-subtle">
        {t('fees.note')}
      </Text>
    </>
  );
}
