import type {PlatformServices} from '../platform/PlatformServices';
import type {PushMessage} from '../platform/PushGateway';
import {formatAlertBody, formatNotificationTitle} from './notificationFormat';

/** Adds `message` to the Inbox and shows its alert, once per notification id. */
export async function receivePushMessage(
  {database, alerts}: PlatformServices,
  message: PushMessage,
): Promise<void> {
  const {eventId, eventCode, notification} = message;
  const {id, change} = notification;
  // An unfollow may not have reached the server yet.
  const follows = await database.follows.list();
  const isFollowed = follows.some(follow =>
    change.recipientTeamIds.includes(follow.id),
  );
  if (!isFollowed || (await database.inboxItems.find(id))) {
    return;
  }

  await database.inboxItems.save([
    {
      id,
      eventId,
      kind: change.kind,
      payload: notification,
      receivedAt: Date.now(),
      isRead: false,
    },
  ]);
  if (notification.isAlert && (await alerts.getPermission()) === 'granted') {
    // Keyed by game, so that the lock screen shows only the game's latest time and field.
    await alerts.showAlert({
      id: change.gameId,
      title: formatNotificationTitle(notification),
      body: formatAlertBody(notification, message.timeZone),
      path: `/e/${eventCode}/games/${change.gameId}`,
    });
  }
}
