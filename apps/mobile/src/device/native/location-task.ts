import type { LocationObject } from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { Tracker } from '../../tracking/tracker';
import { convertPosition, LOCATION_TASK_NAME } from './location';

export function defineLocationTask(tracker: Tracker): void {
  TaskManager.defineTask<{ locations: LocationObject[] }>(LOCATION_TASK_NAME, ({ data, error }) =>
    // iOS reports an error, without data, when location is switched off or the permission is withdrawn.
    error ? tracker.syncSharing() : tracker.handlePositions(data.locations.map(convertPosition)),
  );
}
