import type { Moment } from '../domain/moment';

export interface Clock {
  now(): Moment;
  /** Calls back whenever the date may have changed: on each new minute and on resuming. */
  subscribe(listener: () => void): () => void;
}
