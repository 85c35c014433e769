import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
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

/** The date and time fields, which are at the top of the form. */
const PICKER_NAMES = ['startDate', 'endDate', 'dayStart', 'dayEnd'];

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
  const scrollViewRef = useRef<ScrollView>(null);

  // The form is longer than the screen. An invalid text input takes the focus, but a picker cannot.
  const submitForm = form.handleSubmit(onSubmit, errors => {
    showToast(t('errors.summary'), 'error');
    if (PICKER_NAMES.some(name => name in errors)) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  });
  return (
    <>
      <ScreenScrollView ref={scrollViewRef}>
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
