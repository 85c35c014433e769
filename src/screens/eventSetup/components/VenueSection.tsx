import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormSelectField from '../../../components/form/FormSelectField';
import FormTextField from '../../../components/form/FormTextField';
import DefaultValueLabel from '../../../components/rules/DefaultValueLabel';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {EventForm} from '../eventFormValues';
import {getDeviceTimeZone, listTimeZoneOptions} from '../timeZones';

interface Props {
  form: EventForm;
}

export default function VenueSection({form}: Props): ReactElement {
  const {t} = useTranslation('eventSetup');
  const {control} = form;
  const timeZone = useWatch({control, name: 'venue.timeZone'});
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(timeZone),
    [timeZone],
  );
  return (
    <>
      <SectionHeader title={t('venue.title')} variant="title" />
      <FormTextField
        control={control}
        name="venue.name"
        label={t('venue.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('venue.address')}
      />
      <FormTextField
        control={control}
        name="venue.address"
        label={t('venue.address')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('venue.city')}
      />
      <FormTextField
        control={control}
        name="venue.city"
        label={t('venue.city')}
        placeholder={t('venue.cityPlaceholder')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="venue.timeZone"
        label={t('venue.timeZone')}
        labelAccessory={
          <DefaultValueLabel
            value={timeZone}
            defaultValue={getDeviceTimeZone()}
          />
        }
        hint={t('venue.timeZoneHint')}
        options={timeZoneOptions}
      />
      <FormTextField
        control={control}
        name="venue.coordinates"
        label={t('venue.coordinates')}
        placeholder={t('venue.coordinatesPlaceholder')}
        hint={t('venue.coordinatesHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="venue.parkingNotes"
        label={t('venue.parkingNotes')}
        placeholder={t('venue.parkingNotesPlaceholder')}
        multiline
      />
    </>
  );
}
