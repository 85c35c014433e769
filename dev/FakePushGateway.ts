import type {
  PushGateway,
  PushListener,
  PushMessage,
} from '../src/platform/PushGateway';
import type {Unsubscribe} from '../src/utils/ListenerSet';

/** A stand-in that records registrations and delivers the messages that its caller emits. */
export class FakePushGateway implements PushGateway {
  registrations: {deviceId: string; teamId: string}[] = [];
  private listener?: PushListener;

  async register(deviceId: string, teamId: string): Promise<void> {
    await this.unregister(deviceId, teamId);
    this.registrations.push({deviceId, teamId});
  }

  async unregister(deviceId: string, teamId: string): Promise<void> {
    this.registrations = this.registrations.filter(
      other => other.deviceId !== deviceId || other.teamId !== teamId,
    );
  }

  onMessage(listener: PushListener): Unsubscribe {
    this.listener = listener;
    return () => {
      this.listener = undefined;
    };
  }

  /** Delivers `message` if its team is registered. */
  async emitMessage(message: PushMessage): Promise<void> {
    if (
      this.registrations.some(
        ({teamId}) => teamId === message.notification.teamId,
      )
    ) {
      await this.listener?.(message);
    }
  }
}
