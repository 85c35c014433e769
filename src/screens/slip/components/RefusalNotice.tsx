import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlipSubmission} from '../../../store/slipStore';
import {formatSubmission} from '../slipGames';
import {removeSubmission} from '../slipOutbox';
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
      <div className="font-semibold text-headline">
        <p className="text-danger-text">{t('refusal.title')}</p>
        <p>{formatSubmission(submission)}</p>
      </div>
      <p className="mb-1">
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
