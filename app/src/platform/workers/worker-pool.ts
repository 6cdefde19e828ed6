/** Workers that each take one job at a time, and are used again. */

import { PartUnreachable } from '../part-unreachable';
import type { Shrunk } from '../picking.types';
import type { ShrinkJob } from './draw-jpeg';

export interface WorkerPool {
  /** Rejects with `PartUnreachable` when the worker's script cannot be fetched. */
  run(job: ShrinkJob): Promise<Shrunk>;
  /** Starts workers ahead of their first job, until `count` are idle. */
  fill(count: number): void;
}

/** Without `idleMs`, workers last as long as the page. */
export function createWorkerPool(start: () => Worker, idleMs?: number): WorkerPool {
  const idle = new Map<Worker, ReturnType<typeof setTimeout> | undefined>();

  function retire(worker: Worker): void {
    idle.delete(worker);
    worker.terminate();
  }

  function rest(worker: Worker): void {
    worker.onerror = () => retire(worker);
    idle.set(worker, idleMs ? setTimeout(() => retire(worker), idleMs) : undefined);
  }

  function take(): Worker {
    const [worker = start()] = idle.keys();
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    return worker;
  }

  return {
    run: (job) =>
      new Promise((resolve, reject) => {
        const worker = take();
        worker.onmessage = ({ data }: MessageEvent<Shrunk | Error>) => {
          rest(worker);
          if ('image' in data) resolve(data);
          else reject(data);
        };
        worker.onerror = (event) => {
          retire(worker);
          // A script that could not be fetched gives a bare event, and one that threw an ErrorEvent.
          reject(event instanceof ErrorEvent ? new Error(event.message) : new PartUnreachable());
        };
        worker.postMessage(job);
      }),
    fill(count) {
      while (idle.size < count) rest(start());
    },
  };
}
