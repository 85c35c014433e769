import {readStoredValue, updateStoredValue} from '../database/storedValues';
import type {PlatformServices} from '../platform/PlatformServices';
import type {PushGateway, PushListener} from '../platform/PushGateway';
import {subscribeToResume} from '../runtime/subscribeToResume';
import {isNotFoundError} from '../services/ApiError';
import type {EventSockets} from '../services/EventSockets';
import {
  createFollow,
  deleteFollow,
  fetchNotifications,
} from '../services/followService';
import type {Unsubscribe} from '../utils/ListenerSet';
import {ignoreApiError} from './ignoreApiError';

const STORAGE_KEY = 'pushRegistrations';

interface Registration {
  deviceId: string;
  teamId: string;
  eventId: string;
  /** The event revision up to which notifications have been delivered. */
  cursor: number;
}

/**
 * The production gateway. It uses no push vendor: it reads the server's notification feed when an
 * event's socket reports a new notification, on start, on resume and in background fetch.
 */
class ServerPushGateway implements PushGateway {
  private readonly socketsByEventId = new Map<string, Unsubscribe>();
  private listener?: PushListener;

  constructor(
    private readonly services: Pick<
      PlatformServices,
      'database' | 'backgroundFetch'
    >,
    private readonly eventSockets: EventSockets,
  ) {}

  async register(deviceId: string, teamId: string): Promise<void> {
    const {eventId, revision} = await createFollow(deviceId, teamId);
    // A repeated call keeps the cursor, which would otherwise skip undelivered notifications.
    await this.updateRegistrations(registrations =>
      registrations.some(other => other.teamId === teamId)
        ? registrations
        : [...registrations, {deviceId, teamId, eventId, cursor: revision}],
    );
  }

  async unregister(deviceId: string, teamId: string): Promise<void> {
    await deleteFollow(deviceId, teamId);
    await this.updateRegistrations(registrations =>
      registrations.filter(other => other.teamId !== teamId),
    );
  }

  /** Supports one listener at a time, because delivery advances a stored cursor. */
  onMessage(listener: PushListener): Unsubscribe {
    const {database, backgroundFetch} = this.services;
    this.listener = listener;
    const subscriptions = [
      database.storedValues.subscribe(() => this.updateSockets()),
      subscribeToResume(() => this.deliverAllEvents()),
      backgroundFetch.registerTask(() => this.deliverAllEvents()),
    ];
    this.updateSockets();
    this.deliverAllEvents();

    return () => {
      this.listener = undefined;
      [...subscriptions, ...this.socketsByEventId.values()].forEach(
        unsubscribe => unsubscribe(),
      );
      this.socketsByEventId.clear();
    };
  }

  /** Keeps one socket subscription per event with a registration. */
  private async updateSockets(): Promise<void> {
    const eventIds = await this.readEventIds();
    for (const [eventId, unsubscribe] of this.socketsByEventId) {
      if (!eventIds.has(eventId)) {
        unsubscribe();
        this.socketsByEventId.delete(eventId);
      }
    }
    for (const eventId of eventIds) {
      if (this.listener && !this.socketsByEventId.has(eventId)) {
        const unsubscribe = this.eventSockets.subscribe(
          eventId,
          ({notificationRevision}) =>
            this.deliverEvent(eventId, notificationRevision),
        );
        this.socketsByEventId.set(eventId, unsubscribe);
      }
    }
  }

  private async deliverAllEvents(): Promise<void> {
    const eventIds = [...(await this.readEventIds())];
    await Promise.all(eventIds.map(eventId => this.deliverEvent(eventId)));
  }

  /** Reads the event's feed unless the cursor has already reached `notificationRevision`. */
  private deliverEvent(
    eventId: string,
    notificationRevision = Infinity,
  ): Promise<void> {
    return this.services.database.runExclusively(
      `push/${eventId}`,
      async () => {
        // Registrations are in order of creation, so the first has the lowest cursor.
        const registration = (await this.readRegistrations()).find(
          other => other.eventId === eventId,
        );
        if (registration && registration.cursor < notificationRevision) {
          await this.deliverFeed(registration).catch(error =>
            isNotFoundError(error)
              ? this.removeEvent(eventId)
              : ignoreApiError(error),
          );
        }
      },
    );
  }

  private async deliverFeed({
    deviceId,
    eventId,
    cursor,
  }: Registration): Promise<void> {
    const {revision, eventCode, eventState, timeZone, notifications} =
      await fetchNotifications(deviceId, eventId, cursor);
    const {listener} = this;
    if (!listener) {
      return;
    }
    for (const notification of notifications) {
      await listener({eventId, eventCode, timeZone, notification});
    }
    if (eventState === 'complete') {
      await this.removeEvent(eventId);
    } else if (revision !== cursor) {
      await this.updateRegistrations(registrations =>
        registrations.map(other =>
          other.eventId === eventId ? {...other, cursor: revision} : other,
        ),
      );
    }
  }

  private removeEvent(eventId: string): Promise<void> {
    return this.updateRegistrations(registrations =>
      registrations.filter(other => other.eventId !== eventId),
    );
  }

  private async readEventIds(): Promise<Set<string>> {
    return new Set(
      (await this.readRegistrations()).map(({eventId}) => eventId),
    );
  }

  private async readRegistrations(): Promise<Registration[]> {
    return (
      (await readStoredValue<Registration[]>(
        this.services.database,
        STORAGE_KEY,
      )) ?? []
    );
  }

  private async updateRegistrations(
    update: (registrations: Registration[]) => Registration[],
  ): Promise<void> {
    await updateStoredValue<Registration[]>(
      this.services.database,
      STORAGE_KEY,
      (registrations = []) => update(registrations),
    );
  }
}

export const createServerPushGateway: PlatformServices['createPushGateway'] = (
  services,
  eventSockets,
) => new ServerPushGateway(services, eventSockets);
