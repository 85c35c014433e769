import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement, ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSegmentedField from '../../../components/form/FormSegmentedField';
import FormTextField from '../../../components/form/FormTextField';
import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {showToast} from '../../../components/ui/showToast';
import Text from '../../../components/ui/Text';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import {useRefusedInput} from '../../../hooks/writes/useRefusedInput';
import {createFormErrorHandler} from '../../../refusals/createFormErrorHandler';
import type {EventView} from '../../../services/generated/api';
import {createId} from '../../../utils/createId';
import {createTimestamp, getLocalDate} from '../../../utils/dateFormat';
import {
  type AnnouncementValues,
  countCharacters,
  createAnnouncementSchema,
  MAX_ANNOUNCEMENT_LENGTH,
} from '../announcementSchema';

interface Props {
  event: EventView;
  /** Scrolls below the form. */
  children: ReactNode;
}

export default function AnnouncementForm({
  event,
  children,
}: Props): ReactElement {
  const {t} = useTranslation('announcements');
  const {timeZone} = event.venue;
  const blankValues: AnnouncementValues = {
    text: '',
    timing: 'now',
    date: getLocalDate(Date.now(), timeZone),
    time: '',
  };
  const form = useForm<AnnouncementValues>({
    resolver: zodResolver(createAnnouncementSchema(timeZone)),
    defaultValues: {
      ...blankValues,
      text: useRefusedInput('createAnnouncement')?.text ?? '',
    },
  });
  const {control} = form;
  const [text, timing] = form.watch(['text', 'timing']);
  const {guardSheet} = useUnsavedChangesGuard(text.trim() !== '');
  const createAnnouncement = useQueuedWrite('createAnnouncement', event.id, {
    onError: createFormErrorHandler(form),
  });

  function submitAnnouncement(values: AnnouncementValues): void {
    const isScheduled = values.timing === 'later';
    const sendAt = isScheduled
      ? createTimestamp(values.date, values.time, timeZone)
      : new Date().toISOString();
    createAnnouncement.mutate(
      {
        id: createId(),
        text: values.text,
        sendAt,
        sentAt: isScheduled ? null : sendAt,
      },
      {
        onSuccess({status}) {
          form.reset(blankValues);
          showToast(
            t(
              status === 'queued'
                ? 'compose.queued'
                : `compose.success.${values.timing}`,
            ),
            'success',
          );
        },
      },
    );
  }

  return (
    <>
      <ScreenScrollView>
        <Card className="gap-4">
          <FormTextField
            control={control}
            name="text"
            label={t('compose.message')}
            placeholder={t('compose.placeholder')}
            hint={t('compose.hint')}
            multiline
            labelAccessory={
              <Text
                variant="caption"
                color={
                  countCharacters(text) > MAX_ANNOUNCEMENT_LENGTH
                    ? 'danger-text'
                    : 'foreground-subtle'
                }>
                {t('compose.characterCount', {
                  count: countCharacters(text),
                  maximum: MAX_ANNOUNCEMENT_LENGTH,
                })}
              </Text>
            }
          />
          <FormSegmentedField
            control={control}
            name="timing"
            label={t('compose.timing')}
            options={[
              {value: 'now', label: t('compose.now')},
              {value: 'later', label: t('compose.later')},
            ]}
          />
          {timing === 'later' && (
            <>
              <FormDateTimeField
                control={control}
                name="date"
                mode="date"
                label={t('compose.date')}
                minimumDate={blankValues.date}
              />
              <FormDateTimeField
                control={control}
                name="time"
                mode="time"
                label={t('compose.time')}
              />
            </>
          )}
        </Card>
        {children}
      </ScreenScrollView>
      <ActionBar>
        <Button
          className="grow"
          label={t(`compose.submit.${timing}`)}
          isLoading={createAnnouncement.isPending}
          onPress={form.handleSubmit(submitAnnouncement)}
        />
      </ActionBar>
      {guardSheet}
    </>
  );
}
