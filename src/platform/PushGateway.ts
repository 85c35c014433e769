import type {NotificationView} from '../services/generated/api';
import type {Unsubscribe} from '../utils/ListenerSet';

export interface PushMessage {
  eventId: string;
  eventCode: string;
  timeZone: string;
  notification: NotificationView;
}

/** Resolves once the message is stored. After a rejection the gateway may deliver it again. */
export type PushListener = (message: PushMessage) => Promise<void>;

/** Delivers changes to the games of followed teams. `register` and `unregister` are idempotent. */
export interface PushGateway {
  register: (deviceId: string, teamId: string) => Promise<void>;
  unregister: (deviceId: string, teamId: string) => Promise<void>;
  onMessage: (listener: PushListener) => Unsubscribe;
}
