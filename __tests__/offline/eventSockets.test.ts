import {EventSockets} from '../../src/services/EventSockets';

const MESSAGE = {revision: 7, notificationRevision: 3};

function createEventSockets() {
  const sockets = [];
  const eventSockets = new EventSockets(
    'https://homestand.example/api/v1',
    (url, handlers) => {
      const socket = {url, ...handlers, close: jest.fn()};
      sockets.push(socket);
      return socket.close;
    },
  );
  return {eventSockets, sockets};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('subscribers of one event share a secure socket', () => {
  const {eventSockets, sockets} = createEventSockets();

  eventSockets.subscribe('event-1', jest.fn());
  eventSockets.subscribe('event-1', jest.fn());

  expect(sockets.map(socket => socket.url)).toEqual([
    'wss://homestand.example/api/v1/events/event-1/socket',
  ]);
});

test('a subscriber receives each message', () => {
  const {eventSockets, sockets} = createEventSockets();
  const listener = jest.fn();
  eventSockets.subscribe('event-1', listener);

  sockets[0].onMessage(JSON.stringify(MESSAGE));

  expect(listener).toHaveBeenCalledWith(MESSAGE);
});

test('the socket closes with its last subscriber', () => {
  const {eventSockets, sockets} = createEventSockets();
  const unsubscribeFirst = eventSockets.subscribe('event-1', jest.fn());
  const unsubscribeSecond = eventSockets.subscribe('event-1', jest.fn());

  unsubscribeFirst();
  expect(sockets[0].close).not.toHaveBeenCalled();
  unsubscribeSecond();
  expect(sockets[0].close).toHaveBeenCalled();
});

test('sockets that close together reconnect at different times', () => {
  const {eventSockets, sockets} = createEventSockets();
  const socketCount = 100;
  for (let index = 0; index < socketCount; index++) {
    eventSockets.subscribe(`event-${index}`, jest.fn());
  }

  sockets.splice(0).forEach(socket => socket.onClose());

  jest.advanceTimersByTime(750);
  expect(sockets.length).toBeGreaterThan(0);
  expect(sockets.length).toBeLessThan(socketCount);
  jest.advanceTimersByTime(250);
  expect(sockets).toHaveLength(socketCount);
});

test('unsubscribing cancels a scheduled reconnection', () => {
  const {eventSockets, sockets} = createEventSockets();
  const unsubscribe = eventSockets.subscribe('event-1', jest.fn());
  sockets[0].onClose();

  unsubscribe();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

test('a socket that misses two heartbeats is replaced', () => {
  const {eventSockets, sockets} = createEventSockets();
  eventSockets.subscribe('event-1', jest.fn());

  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(2);
});

test('heartbeats keep a socket open', () => {
  const {eventSockets, sockets} = createEventSockets();
  eventSockets.subscribe('event-1', jest.fn());

  for (let index = 0; index < 5; index++) {
    jest.advanceTimersByTime(25_000);
    sockets[0].onMessage(JSON.stringify(MESSAGE));
  }

  expect(sockets).toHaveLength(1);
});
