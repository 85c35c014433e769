import type {OpenSocket} from '../platform/PlatformServices';
import {getRetryDelay} from '../utils/getRetryDelay';
import {ListenerSet, type Unsubscribe} from '../utils/ListenerSet';
import type {RevisionMessage} from './generated/api';

/** The server repeats its last message every 25 seconds, so a longer silence is a dead connection. */
const HEARTBEAT_TIMEOUT_MS = 60_000;

/** Keeps one WebSocket open for each event that has a subscriber. */
export class EventSockets {
  private readonly sockets = new Map<string, ReconnectingSocket>();

  constructor(
    private readonly apiBaseUrl: string,
    private readonly openSocket: OpenSocket,
  ) {}

  /** Calls `listener` after each connection and after each change to the event. */
  subscribe(
    eventId: string,
    listener: (revisions: RevisionMessage) => void,
  ): Unsubscribe {
    const socket = this.sockets.get(eventId) ?? this.addSocket(eventId);
    const unsubscribe = socket.listeners.subscribe(listener);

    return () => {
      unsubscribe();
      if (socket.listeners.size === 0 && this.sockets.get(eventId) === socket) {
        socket.disconnect();
        this.sockets.delete(eventId);
      }
    };
  }

  /** Replaces every connection. One that was suspended or changed networks may never report its closure. */
  reconnectAll(): void {
    this.sockets.forEach(socket => socket.connect());
  }

  private addSocket(eventId: string): ReconnectingSocket {
    const url = `${this.apiBaseUrl.replace(/^http/, 'ws')}/events/${eventId}/socket`;
    const socket = new ReconnectingSocket(url, this.openSocket);
    this.sockets.set(eventId, socket);
    socket.connect();
    return socket;
  }
}

class ReconnectingSocket {
  readonly listeners = new ListenerSet<RevisionMessage>();
  private closeSocket?: () => void;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly url: string,
    private readonly openSocket: OpenSocket,
  ) {}

  connect(): void {
    this.disconnect();
    this.scheduleReconnection(HEARTBEAT_TIMEOUT_MS);
    this.closeSocket = this.openSocket(this.url, {
      onMessage: text => {
        this.failureCount = 0;
        this.scheduleReconnection(HEARTBEAT_TIMEOUT_MS);
        this.listeners.emit(JSON.parse(text));
      },
      onClose: () =>
        this.scheduleReconnection(getRetryDelay(this.failureCount++)),
    });
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.closeSocket?.();
  }

  private scheduleReconnection(delayMs: number): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs);
  }
}
