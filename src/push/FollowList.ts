import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand';

import {getDeviceId} from '../database/deviceId';
import type {LocalDatabase} from '../database/LocalDatabase';
import type {FollowRow} from '../database/rows';
import {readStoredValue, writeStoredValue} from '../database/storedValues';
import type {PushGateway} from '../platform/PushGateway';
import {subscribeToResume} from '../runtime/subscribeToResume';
import {ApiError} from '../services/ApiError';
import {getRetryDelay} from '../utils/getRetryDelay';
import type {Unsubscribe} from '../utils/ListenerSet';
import {ignoreApiError} from './ignoreApiError';

const REGISTERED_TEAMS_KEY = 'registeredTeamIds';

/**
 * The teams that this device follows. A change is stored at once, also offline, and is then
 * registered with the gateway.
 */
export class FollowList {
  readonly store = createStore<{follows: FollowRow[]}>(() => ({follows: []}));
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isRunning = false;

  constructor(
    private readonly database: LocalDatabase,
    private readonly gateway: PushGateway,
  ) {}

  async start(): Promise<Unsubscribe> {
    this.isRunning = true;
    const subscriptions = [
      this.database.follows.subscribe(() => this.loadFollows()),
      subscribeToResume(() => this.syncGateway()),
    ];
    await this.loadFollows();

    return () => {
      this.isRunning = false;
      clearTimeout(this.retryTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  followTeam(eventId: string, teamId: string): Promise<void> {
    return this.database.follows.save([{id: teamId, eventId}]);
  }

  unfollowTeam(teamId: string): Promise<void> {
    return this.database.follows.remove([teamId]);
  }

  private async loadFollows(): Promise<void> {
    const rows = await this.database.follows.list();
    this.store.setState(({follows}) => ({
      follows: replaceEqualDeep(follows, rows),
    }));
    this.syncGateway();
  }

  private async syncGateway(failureCount = 0): Promise<void> {
    try {
      await this.database.runExclusively('follows', () =>
        this.registerChanges(),
      );
    } catch (error) {
      ignoreApiError(error);
      clearTimeout(this.retryTimer);
      if (this.isRunning) {
        this.retryTimer = setTimeout(
          () => this.syncGateway(failureCount + 1),
          getRetryDelay(failureCount),
        );
      }
    }
  }

  private async registerChanges(): Promise<void> {
    const {database, gateway} = this;
    const followedIds = new Set(
      (await database.follows.list()).map(({id}) => id),
    );
    const registeredIds = new Set(
      await readStoredValue<string[]>(database, REGISTERED_TEAMS_KEY),
    );
    const changedIds = [...followedIds, ...registeredIds].filter(
      id => followedIds.has(id) !== registeredIds.has(id),
    );

    for (const teamId of changedIds) {
      const deviceId = await getDeviceId(database);
      try {
        if (followedIds.has(teamId)) {
          await gateway.register(deviceId, teamId);
          registeredIds.add(teamId);
        } else {
          await gateway.unregister(deviceId, teamId);
          registeredIds.delete(teamId);
        }
        await writeStoredValue(database, REGISTERED_TEAMS_KEY, [
          ...registeredIds,
        ]);
      } catch (error) {
        // A team that was deleted or is still in a draft must not block the other teams.
        if (!(error instanceof ApiError) || error.isTransient) {
          throw error;
        }
      }
    }
  }
}
