import type { Tracker } from '../../tracking/tracker';

// TODO
export function defineLocationTask(tracker: Tracker): void {
  void tracker;
}
