/** The bundle of `worker/main.ts`, put here by `build.js`. */
declare const WORKER_SOURCE: string;
