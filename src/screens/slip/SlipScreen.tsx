import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/runtime/useIsOnline';
import type {EventSockets} from '../../services/EventSockets';
import {isInvalidSlipError} from '../../services/slipService';
import {useSlipStore} from '../../store/slipStore';
import {formatDate, formatTime} from '../../utils/dateFormat';
import {joinDetails} from '../../utils/joinDetails';
import InvalidSlipMessage from './components/InvalidSlipMessage';
import RefusalNotice from './components/RefusalNotice';
import SlipButton, {getButtonClass} from './components/SlipButton';
import SlipGameList from './components/SlipGameList';
import SlipLayout from './components/SlipLayout';
import SlipMessage from './components/SlipMessage';
import SlipSkeleton from './components/SlipSkeleton';
import UnsentScoresNotice from './components/UnsentScoresNotice';
import {useGetSlip} from './hooks/useGetSlip';
import {useSendSubmissions} from './hooks/useSendSubmissions';
import {useSubscribeToSlip} from './hooks/useSubscribeToSlip';
import {listSlipGames} from './slipGames';
import {isUnsent} from './slipOutbox';

interface Props {
  token: string;
  eventSockets: EventSockets;
}

export default function SlipScreen({token, eventSockets}: Props): ReactElement {
  const {t} = useTranslation('slip');
  const {data: slip, dataUpdatedAt, error, refetch} = useGetSlip(token);
  const isInvalid = isInvalidSlipError(error);
  const isOnline = useIsOnline();
  useSendSubmissions();
  useSubscribeToSlip(
    eventSockets,
    token,
    isInvalid ? undefined : slip?.eventId,
  );
  // A slip that is invalid from the start names no event, so it lists every event's submissions.
  const submissions = useSlipStore(state => state.submissions).filter(
    ({game}) => !slip || game.eventId === slip.eventId,
  );
  const unsentSubmissions = submissions.filter(isUnsent);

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
            icon="noSignal"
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
      {(error || !isOnline) && (
        <p
          role="status"
          className="text-center text-caption text-foreground-subtle">
          {t('offline', {time: formatTime(dataUpdatedAt, slip.timeZone)})}
        </p>
      )}
      {submissions
        .filter(({refusalCode}) => refusalCode)
        .map(submission => (
          <RefusalNotice key={submission.sequence} submission={submission} />
        ))}
      <UnsentScoresNotice
        message={t('otherFieldScores')}
        submissions={unsentSubmissions.filter(
          ({game}) => game.fieldId !== slip.fieldId,
        )}
      />
      {slip.games.length > 0 ? (
        <SlipGameList
          key={slip.today}
          games={listSlipGames(slip, unsentSubmissions)}
        />
      ) : (
        <SlipMessage
          icon="clock"
          title={t('empty.title')}
          message={t('empty.message')}
        />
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
