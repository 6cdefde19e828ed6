import type { onRequestHookHandler } from 'fastify';

/**
 * Starts one request in each turn of the event loop. Node accepts one connection a turn, and moves
 * a file operation on by one step. If a turn began every waiting request, a busy server would keep
 * a new phone waiting for seconds.
 */
export function takeTurns(): onRequestHookHandler {
  const waiting: (() => void)[] = [];
  function startNext(): void {
    const start = waiting.shift();
    if (waiting.length > 0) setImmediate(startNext);
    start?.();
  }
  return (_, __, done) => {
    if (waiting.push(done) === 1) setImmediate(startNext);
  };
}
