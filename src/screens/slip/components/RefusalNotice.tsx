import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {removeSubmission, type SlipSubmission} from '../../../store/slipStore';
import {formatSubmission} from '../slipGames';
import SlipButton from './SlipButton';

interface Props {
  submission: SlipSubmission;
}

export default function RefusalNotice({submission}: Props): ReactElement {
  const {t} = useTranslation('slip');
  return (
    <div
      role="alert"
      className="flex flex-col gap-2 rounded-card bg-danger-tint p-4">
      <p className="font-semibold text-headline">
        {t('refusal.title', {summary: formatSubmission(submission)})}
      </p>
      <p className="mb-1 text-danger-text">
        {t(`refusal.reasons.${submission.refusalCode}`, {
          defaultValue: t('refusal.reasons.other'),
        })}
      </p>
      <SlipButton
        label={t('refusal.dismiss')}
        variant="secondary"
        onClick={() => removeSubmission(submission.sequence)}
      />
    </div>
  );
}
