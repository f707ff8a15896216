import { connectLiveEvents } from './liveEvents';

let sockets;
const handlers = { onTopic: jest.fn(), onUnauthorized: jest.fn() };

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  global.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
});

afterEach(() => jest.useRealTimers());

it('sends the token as the first message', () => {
  connectLiveEvents('token', handlers);

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('token');
});

it('reconnects after the connection drops', () => {
  connectLiveEvents('token', handlers);

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

it('stops reconnecting once the token is revoked', () => {
  connectLiveEvents('token', handlers);

  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
  expect(handlers.onUnauthorized).toHaveBeenCalled();
});
