import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlipSubmission} from '../../../store/slipStore';
import {getButtonClass} from './SlipButton';
import SlipMessage from './SlipMessage';
import UnsentScoresNotice from './UnsentScoresNotice';

interface Props {
  unsentSubmissions: SlipSubmission[];
}

export default function InvalidSlipMessage({
  unsentSubmissions,
}: Props): ReactElement {
  const {t} = useTranslation('slip');
  return (
    <SlipMessage
      icon="lock"
      title={t('invalid.title')}
      message={t('invalid.message')}>
      <UnsentScoresNotice
        message={t('invalid.unsentScores')}
        submissions={unsentSubmissions}
      />
      <a href="/" rel="noreferrer" className={getButtonClass('secondary')}>
        {t('invalid.action')}
      </a>
    </SlipMessage>
  );
}
