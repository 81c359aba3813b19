import { create } from 'zustand';
import type { DeviceAbility } from '../../utils/reminders/obstacles';

interface NotificationState {
  /** Null until the device has been asked. */
  ability: DeviceAbility | null;
  /** Whether the server pushes to this device. Null until it has answered. */
  pushes: boolean | null;
  /** The events in which this person has a reminder to come. */
  eventIds: string[];
}

export const notificationStore = create<NotificationState>(() => ({
  ability: null,
  pushes: null,
  eventIds: [],
}));
