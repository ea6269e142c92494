import { type Remote, wrap } from "comlink";
import type { WorkerJobs } from "../worker/main";

export interface JobWorker {
  jobs: Remote<WorkerJobs>;
  stop(): void;
}

const source = URL.createObjectURL(new Blob([WORKER_SOURCE], { type: "text/javascript" }));

export function startWorker(): JobWorker {
  const worker = new Worker(source);
  return { jobs: wrap<WorkerJobs>(worker), stop: () => worker.terminate() };
}

/** Hands out its workers in turn, and starts each when first needed. */
export function createWorkerPool(size: number): () => Remote<WorkerJobs> {
  const workers: JobWorker[] = [];
  let turn = 0;
  return () => {
    turn = (turn + 1) % size;
    const worker = workers[turn] ?? startWorker();
    workers[turn] = worker;
    return worker.jobs;
  };
}
