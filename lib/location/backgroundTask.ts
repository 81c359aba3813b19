import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { openLibrary } from '../openLibrary';
import { LOCATION_TASK, locator } from './locator';
import { positionOf } from './locatorTypes';
import { listener, resumeSharing } from './sharing';

// The system may start this long after the app was closed, so it finds out afresh whether anyone is sharing.
defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
  if (!(await openLibrary())) return locator.unwatch();
  const newest = data?.locations?.at(-1);
  if ((await resumeSharing()) && newest) await listener.found(positionOf(newest));
});
