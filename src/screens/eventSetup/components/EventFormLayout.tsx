import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import {showToast} from '../../../components/ui/showToast';
import type {EventFormOutput} from '../../../utils/validation/eventSchemas';
import type {EventForm} from '../eventFormValues';
import FeesSection from './FeesSection';
import ScheduleSection from './ScheduleSection';
import VenueSection from './VenueSection';

interface Props {
  form: EventForm;
  fieldsSection: ReactNode;
  submitLabel: string;
  isSaving: boolean;
  onSubmit: (values: EventFormOutput) => void;
}

export default function EventFormLayout({
  form,
  fieldsSection,
  submitLabel,
  isSaving,
  onSubmit,
}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  // The form is longer than the screen, so an invalid field can be out of view.
  const submitForm = form.handleSubmit(onSubmit, () =>
    showToast(t('errors.summary'), 'error'),
  );
  return (
    <>
      <ScreenScrollView>
        <FormTextField
          control={form.control}
          name="name"
          label={t('name')}
          autoCapitalize="words"
        />
        <ScheduleSection form={form} />
        <VenueSection form={form} />
        {fieldsSection}
        <FeesSection form={form} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={submitLabel}
          isLoading={isSaving}
          onPress={submitForm}
          className="grow"
        />
      </ActionBar>
    </>
  );
}
