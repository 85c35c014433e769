import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventSockets} from '../../services/EventSockets';
import {isInvalidSlipError} from '../../services/slipService';
import {listUnsentSubmissions, useSlipStore} from '../../store/slipStore';
import {formatDate, formatTime} from '../../utils/dateFormat';
import {joinDetails} from '../../utils/joinDetails';
import InvalidSlipMessage from './components/InvalidSlipMessage';
import RefusalNotice from './components/RefusalNotice';
import SlipButton, {getButtonClass} from './components/SlipButton';
import SlipGameList from './components/SlipGameList';
import SlipLayout from './components/SlipLayout';
import SlipMessage from './components/SlipMessage';
import SlipSkeleton from './components/SlipSkeleton';
import {useGetSlip} from './hooks/useGetSlip';
import {useSendSubmissions} from './hooks/useSendSubmissions';
import {useSubscribeToSlip} from './hooks/useSubscribeToSlip';
import {listSlipGames} from './slipGames';

interface Props {
  token: string;
  eventSockets: EventSockets;
}

export default function SlipScreen({token, eventSockets}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const {data: slip, dataUpdatedAt, error, refetch} = useGetSlip(token);
  const {error: sendError} = useSendSubmissions(token, slip?.fieldId);
  const isInvalid = isInvalidSlipError(error) || isInvalidSlipError(sendError);
  useSubscribeToSlip(
    eventSockets,
    token,
    isInvalid ? undefined : slip?.eventId,
  );
  const submissions = useSlipStore(state => state.submissions);
  const unsentSubmissions = listUnsentSubmissions(submissions, slip?.fieldId);

  if (isInvalid) {
    return (
      <SlipLayout>
        <InvalidSlipMessage unsentSubmissions={unsentSubmissions} />
      </SlipLayout>
    );
  }
  if (!slip) {
    return (
      <SlipLayout>
        {error ? (
          <SlipMessage
            title={t('loadError.title')}
            message={t('loadError.message')}>
            <SlipButton label={t('loadError.action')} onClick={refetch} />
          </SlipMessage>
        ) : (
          <SlipSkeleton />
        )}
      </SlipLayout>
    );
  }

  return (
    <SlipLayout>
      <title>{joinDetails(slip.fieldName, slip.eventName)}</title>
      <header>
        <p className="text-body text-foreground-subtle">
          {joinDetails(slip.eventName, formatDate(slip.today, 'weekday'))}
        </p>
        <h1 className="font-bold text-display tracking-[-0.5px]">
          {slip.fieldName}
        </h1>
      </header>
      {error && (
        <p
          role="status"
          className="text-center text-caption text-foreground-subtle">
          {t('offline', {time: formatTime(dataUpdatedAt, slip.timeZone)})}
        </p>
      )}
      {submissions
        .filter(
          ({game, refusalCode}) => game.eventId === slip.eventId && refusalCode,
        )
        .map(submission => (
          <RefusalNotice key={submission.sequence} submission={submission} />
        ))}
      {slip.games.length > 0 ? (
        <SlipGameList
          key={slip.today}
          games={listSlipGames(slip, unsentSubmissions)}
        />
      ) : (
        <SlipMessage title={t('empty.title')} message={t('empty.message')} />
      )}
      <a
        href={`/e/${slip.eventCode}`}
        target="_blank"
        rel="noreferrer"
        className={getButtonClass('tonal')}>
        {t('viewSchedule')}
      </a>
    </SlipLayout>
  );
}
