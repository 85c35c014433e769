import {t} from 'i18next';

import type {NamedTimeSlot, NotificationView} from '../services/generated/api';
import {formatDayAndTime} from '../utils/dateFormat';
import {joinDetails} from '../utils/joinDetails';

/** Returns "Blue Sox game moved". */
export function formatNotificationTitle({
  teamId,
  change,
}: NotificationView): string {
  const team = change.teams.find(({id}) => id === teamId);
  return t(`inbox:titles.${change.kind}`, {team: team?.name});
}

/** Returns "vs North Stars". */
export function formatOpponent({teamId, change}: NotificationView): string {
  const opponent = change.teams.find(({id}) => id !== teamId);
  return opponent
    ? t('common:game.opponent', {name: opponent.name})
    : t('inbox:unknownOpponent');
}

/** Returns "Sat 2:00 PM · Field 5". */
export function formatNamedTimeSlot(
  {start, fieldName}: NamedTimeSlot,
  timeZone: string,
): string {
  return joinDetails(formatDayAndTime(start, timeZone), fieldName);
}

/** Starts with the new time and field, because a lock screen truncates the rest. */
export function formatAlertBody(
  notification: NotificationView,
  timeZone: string,
): string {
  const {kind, timeSlot, previousTimeSlot} = notification.change;
  const lines = [
    timeSlot && formatNamedTimeSlot(timeSlot, timeZone),
    kind === 'postponed' && t('common:game.timeToBeAnnounced'),
    formatOpponent(notification),
    previousTimeSlot &&
      t('common:game.previousTimeSlot', {
        timeSlot: formatNamedTimeSlot(previousTimeSlot, timeZone),
      }),
  ];
  return lines.filter(Boolean).join('\n');
}
