import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type {OpenSocket} from '../src/platform/PlatformServices';
import type {EventViewName, EventViews} from '../src/services/eventViewService';
import type {EventView} from '../src/services/generated/api';
import {DEMO_DIRECTOR_EMAIL} from './demo/DirectorClient';
import {createAnnouncementRoutes} from './memory/announcementRoutes';
import {createAuthRoutes} from './memory/authRoutes';
import {cloneJson} from './memory/cloneJson';
import {createEventRoutes} from './memory/eventRoutes';
import {EventStore} from './memory/EventStore';
import {createGameRoutes} from './memory/gameRoutes';
import {createReadRoutes} from './memory/readRoutes';
import {createRecordedRoutes} from './memory/recordedRoutes';
import type {Recording} from './memory/recordingFormat';
import {
  matchRoute,
  Refusal,
  refuseUnsupportedRequest,
  requireFound,
  type ProblemParams,
  type ReceivedRequest,
  type RouteHandler,
  type RoutePattern,
} from './memory/routing';
import {createSetupRoutes} from './memory/setupRoutes';

type Route = [pattern: string, handler: RouteHandler | undefined];

/**
 * A stand-in for the API. It serves stored views, applies simple writes and keeps drafts private.
 * It implements no tournament rule, so a request that needs one is replayed or refused.
 */
export class InMemoryServer {
  /** While false, requests fail as they do without a network, and sockets are silent. */
  isReachable = true;

  private readonly store = new EventStore();
  private readonly requests: ReceivedRequest[] = [];
  private sessionGeneration = 1;
  /** The first matching route handles a request. */
  private routes: Route[];

  constructor({blankViews, exchanges = []}: Partial<Recording> = {}) {
    this.routes = Object.entries({
      ...createAuthRoutes(this.store, email => this.createToken(email)),
      ...createReadRoutes(this.store),
      ...createEventRoutes(this.store, blankViews),
      ...createGameRoutes(this.store),
      ...createAnnouncementRoutes(this.store),
      ...createSetupRoutes(this.store),
      ...createRecordedRoutes(this.store, exchanges),
    });
  }

  readonly httpAdapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    try {
      return createResponse(config, 200, await this.handleRequest(config));
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const {status, params, message} = error;
      const problem = {status, title: params.code, detail: message, ...params};
      const response = createResponse(config, status, problem);
      throw new AxiosError(message, undefined, config, undefined, response);
    }
  };

  readonly openSocket: OpenSocket = (url, {onMessage}) => {
    const sendRevisions = (eventId: string): void => {
      const event = this.store.events.get(eventId)?.views.event;
      if (this.isReachable && event && url.includes(`/events/${eventId}/`)) {
        const {revision, notificationRevision} = event;
        onMessage(JSON.stringify({revision, notificationRevision}));
      }
    };
    const connectionTimer = setTimeout(() =>
      [...this.store.events.keys()].forEach(sendRevisions),
    );
    const unsubscribe = this.store.changes.subscribe(sendRevisions);

    return () => {
      clearTimeout(connectionTimer);
      unsubscribe();
    };
  };

  addEvent(
    event: EventView,
    views: Partial<EventViews> = {},
    ownerEmail = DEMO_DIRECTOR_EMAIL,
  ): void {
    const schedule = {revision: event.revision, games: []};
    this.store.events.set(event.id, {
      ownerEmail,
      views: cloneJson({event, schedule, ...views}),
    });
  }

  /** Replaces one view and announces a new revision, as a write from another device does. */
  setEventView<Name extends EventViewName>(
    eventId: string,
    name: Name,
    view: EventViews[Name],
  ): void {
    const {views} = requireFound(this.store.events.get(eventId));
    const {revision} = views.event;
    Object.assign(views, {[name]: {...cloneJson(view), revision}});
    this.store.incrementRevision(views);
  }

  /** Overrides a route with a body or a handler, and returns a function that removes the override. */
  setResponse(
    pattern: RoutePattern,
    response: object | null | RouteHandler,
  ): () => void {
    const handler =
      typeof response === 'function'
        ? (response as RouteHandler)
        : () => response;
    const override: Route = [pattern, handler];
    this.routes = [override, ...this.routes];

    return () => {
      this.routes = this.routes.filter(route => route !== override);
    };
  }

  setRefusal(
    pattern: RoutePattern,
    status: number,
    problem: ProblemParams,
  ): () => void {
    return this.setResponse(pattern, () => {
      throw new Refusal(status, problem);
    });
  }

  /** Returns the matching requests that reached the server, oldest first. */
  findRequests(pattern: RoutePattern): ReceivedRequest[] {
    return this.requests.filter(({route}) => matchRoute(pattern, route));
  }

  createToken(email: string): string {
    return `${this.sessionGeneration}:${email}`;
  }

  expireSessions(): void {
    this.sessionGeneration += 1;
  }

  private handleRequest(config: InternalAxiosRequestConfig): unknown {
    const [, directorEmail] = String(config.headers.Authorization).split(
      `Bearer ${this.sessionGeneration}:`,
    );
    const request: ReceivedRequest<never> = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: (config.data && JSON.parse(config.data)) as never,
      idempotencyKey: config.headers['Idempotency-Key'],
      directorEmail,
    };
    this.requests.push(request);

    for (const [pattern, handler] of this.routes) {
      const params = matchRoute(pattern, request.route);
      if (params) {
        return handler?.(request, params);
      }
    }
    return refuseUnsupportedRequest();
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  const data = JSON.stringify(body);
  return {config, status, statusText: '', headers: {}, data};
}
