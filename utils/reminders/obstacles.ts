export type Platform = 'android' | 'ios' | 'web';

/** `unavailable`: a browser without notifications, or on a plain-HTTP address. */
export type Permission = 'granted' | 'undecided' | 'denied' | 'unavailable';

/** Android tells an app whether it may set exact alarms only when the person comes back from that setting. */
export type ExactAlarms = 'not-needed' | 'assumed' | 'allowed' | 'unconfirmed';

export interface DeviceAbility {
  platform: Platform;
  permission: Permission;
  exactAlarms: ExactAlarms;
}

export type Remedy = 'ask' | 'open-settings' | 'allow-exact-alarms';

export interface Obstacle {
  /** One line, for the timeline. */
  brief: string;
  /** What is wrong and how to put it right. */
  advice: string;
  remedy?: Remedy;
}

const IN_PAGE = 'Reminders show only inside this page.';

const BROWSER: Record<Exclude<Permission, 'granted'>, Obstacle> = {
  undecided: {
    brief: IN_PAGE,
    advice: `${IN_PAGE} Allow notifications to see them from another tab or app.`,
    remedy: 'ask',
  },
  denied: {
    brief: `${IN_PAGE} Allow notifications in the site's settings.`,
    advice: `${IN_PAGE} This browser blocks notifications: press the icon beside the address, and allow them for this site.`,
  },
  unavailable: {
    brief: `${IN_PAGE} Keep it in view, or use the app.`,
    advice: `${IN_PAGE} A browser needs an HTTPS address for notifications, and an iPhone or iPad needs the page on its Home Screen.`,
  },
};

const SILENT = 'Reminders cannot ring on this device.';

/** What keeps this device from ringing a reminder on time, if anything. */
export function obstacleOf({ platform, permission, exactAlarms }: DeviceAbility): Obstacle | null {
  if (permission === 'granted') {
    if (exactAlarms !== 'unconfirmed') return null;
    return {
      brief: 'Reminders may ring late on this device.',
      advice:
        'Android can delay a reminder by up to an hour. Allow "Alarms & reminders" for Production Book.',
      remedy: 'allow-exact-alarms',
    };
  }
  if (platform === 'web') return BROWSER[permission];
  return permission === 'undecided'
    ? { brief: SILENT, advice: `${SILENT} Allow notifications to hear them.`, remedy: 'ask' }
    : {
        brief: SILENT,
        advice: `${SILENT} Turn on notifications for Production Book in the device's settings.`,
        remedy: 'open-settings',
      };
}
