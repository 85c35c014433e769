import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import Copy from 'iconsax-react-native/dist/esm/Copy';
import Magicpen from 'iconsax-react-native/dist/esm/Magicpen';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormTextField from '../../../components/form/FormTextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {showToast} from '../../../components/ui/showToast';
import {useDuplicateEvent} from '../../../hooks/placings/useDuplicateEvent';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import type {RootNavigation} from '../../../navigation/types';
import {createFormErrorHandler} from '../../../refusals/createFormErrorHandler';
import type {EventView} from '../../../services/generated/api';
import {duplicateEventSchema} from '../../../utils/validation/duplicateEventSchema';

export default function DuplicateEventForm({
  event,
}: {
  event: EventView;
}): ReactElement {
  const {t} = useTranslation('duplicateEvent');
  const navigation = useNavigation<RootNavigation>();
  const form = useForm({
    resolver: zodResolver(duplicateEventSchema),
    defaultValues: {name: event.name, startDate: ''},
  });
  const {control, handleSubmit, formState} = form;
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(formState.isDirty);
  const duplicateEvent = useDuplicateEvent(
    event.id,
    createFormErrorHandler(form),
  );

  function openDraft(draft: EventView): void {
    showToast(t('created'));
    leaveScreen(() =>
      navigation.replace('EventDashboard', {eventId: draft.id}),
    );
  }

  return (
    <>
      <ScreenScrollView>
        <FormTextField
          control={control}
          name="name"
          label={t('name')}
          autoCapitalize="words"
        />
        <FormDateTimeField
          control={control}
          name="startDate"
          mode="date"
          label={t('startDate')}
          hint={t('startDateHint')}
        />
        <ListCard>
          <ListRow
            icon={Copy}
            tone="accent"
            title={t('copiedTitle')}
            subtitle={t('copiedMessage')}
          />
          <ListRow
            icon={Magicpen}
            tone="rule"
            title={t('omittedTitle')}
            subtitle={t('omittedMessage')}
          />
        </ListCard>
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t('submit')}
          isLoading={duplicateEvent.isPending}
          onPress={handleSubmit(request =>
            duplicateEvent.mutate(request, {onSuccess: openDraft}),
          )}
          className="grow"
        />
      </ActionBar>
      {guardSheet}
    </>
  );
}
