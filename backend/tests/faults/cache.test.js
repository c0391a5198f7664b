import { jest } from '@jest/globals';
import { EventEmitter } from 'node:events';
import { createCache } from '../../utils/cache.js';

let acknowledgeInvalidation;
let handleInvalidated;

beforeEach(() => {
  jest.useFakeTimers();
  const io = Object.assign(new EventEmitter(), {
    serverSideEmit() {},
    serverSideEmitWithAck: () => new Promise((resolve) => (acknowledgeInvalidation = resolve)),
  });
  const socketServer = { io, listenerEvents: new EventEmitter(), async waitForPublishes() {} };
  handleInvalidated = jest.fn();
  createCache(socketServer, Date).invalidateKeys(['routes']).then(handleInvalidated);
});

afterEach(() => jest.useRealTimers());

describe('an invalidation', () => {
  it('resolves when the other instance acknowledges it', async () => {
    acknowledgeInvalidation();
    await jest.advanceTimersByTimeAsync(0);

    expect(handleInvalidated).toHaveBeenCalled();
  });

  it.each([
    [499, 0],
    [500, 1],
  ])(
    'after %i ms without an acknowledgement has resolved %i times',
    async (elapsedMs, callCount) => {
      await jest.advanceTimersByTimeAsync(elapsedMs);

      expect(handleInvalidated).toHaveBeenCalledTimes(callCount);
    },
  );
});
