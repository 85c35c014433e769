import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlipSubmission} from '../../../store/slipStore';
import {formatSubmission} from '../slipGames';
import {getButtonClass} from './SlipButton';
import SlipMessage from './SlipMessage';

interface Props {
  unsentSubmissions: SlipSubmission[];
}

export default function InvalidSlipMessage({
  unsentSubmissions,
}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const unsentScores = unsentSubmissions.filter(({score}) => score !== null);
  return (
    <SlipMessage title={t('invalid.title')} message={t('invalid.message')}>
      {unsentScores.length > 0 && (
        <div
          role="alert"
          className="flex w-full flex-col gap-1 rounded-card bg-caution-tint p-4 text-left">
          <p className="text-caution-text">{t('invalid.unsentScores')}</p>
          {unsentScores.map(submission => (
            <p
              key={submission.sequence}
              className="font-semibold text-headline">
              {formatSubmission(submission)}
            </p>
          ))}
        </div>
      )}
      <a href="/" rel="noreferrer" className={getButtonClass('secondary')}>
        {t('invalid.action')}
      </a>
    </SlipMessage>
  );
}
