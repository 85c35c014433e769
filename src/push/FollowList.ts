import {replaceEqualDeep} from '@tanstack/react-query';
import {createStore} from 'zustand';

import type {LocalDatabase} from '../database/LocalDatabase';
import type {FollowRow} from '../database/rows';
import type {PushGateway} from '../platform/PushGateway';
import {subscribeToResume} from '../runtime/subscribeToResume';
import {getRetryDelay} from '../utils/getRetryDelay';
import type {Unsubscribe} from '../utils/ListenerSet';
import {ignoreApiError} from './ignoreApiError';
import {registerFollowChanges} from './registerFollowChanges';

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
        registerFollowChanges(this.database, this.gateway),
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
}
