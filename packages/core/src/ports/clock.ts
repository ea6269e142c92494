export type Cancel = () => void;

export interface Clock {
  /** Wall time in milliseconds. */
  now(): number;
  /** Timers may fire late: a suspended phone runs none. */
  after(ms: number, run: () => void): Cancel;
  /** Lets the event loop turn, so that a long job does not freeze the screen. */
  breathe(): Promise<void>;
}
