import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import axios from 'axios';
import {AppState} from 'react-native';

import type {PlatformServices} from '../platform/PlatformServices';
import {FollowList} from '../push/FollowList';
import {receivePushMessage} from '../push/receivePushMessage';
import {createQueryClient} from '../queries/createQueryClient';
import {EventRefresher} from '../queries/EventRefresher';
import {persistQueries} from '../queries/persistQueries';
import {apiClient} from '../services/apiClient';
import {EventSockets} from '../services/EventSockets';
import type {Unsubscribe} from '../utils/ListenerSet';
import {WriteQueue} from '../writes/WriteQueue';
import {persistSession} from './persistSession';
import {subscribeToResume} from './subscribeToResume';

/** The long-lived objects of the app. They do not depend on React, so a headless task can use them. */
export interface AppRuntime {
  services: PlatformServices;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  eventSockets: EventSockets;
  eventRefresher: EventRefresher;
  followList: FollowList;
  stop: () => void;
}

export async function startAppRuntime(
  services: PlatformServices,
): Promise<AppRuntime> {
  const {apiBaseUrl, database} = services;
  apiClient.defaults.baseURL = apiBaseUrl;
  apiClient.defaults.adapter = services.httpAdapter ?? axios.defaults.adapter;

  const queryClient = createQueryClient();
  const writeQueue = new WriteQueue(database, queryClient);
  const eventSockets = new EventSockets(apiBaseUrl, services.openSocket);
  const pushGateway = services.createPushGateway(services, eventSockets);
  const followList = new FollowList(database, pushGateway);

  const subscriptions: Unsubscribe[] = [
    trackAppState(),
    services.subscribeToConnectivity(isOnline =>
      onlineManager.setOnline(isOnline),
    ),
    await persistSession(services.credentialStore),
    persistQueries(queryClient, database.cachedQueries),
    await writeQueue.start(),
    pushGateway.onMessage(message => receivePushMessage(services, message)),
    await followList.start(),
    subscribeToResume(() => {
      writeQueue.flush();
      eventSockets.reconnectAll();
    }),
  ];

  return {
    services,
    queryClient,
    writeQueue,
    eventSockets,
    eventRefresher: new EventRefresher(queryClient),
    followList,
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      queryClient.clear();
    },
  };
}

function trackAppState(): Unsubscribe {
  const subscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}
