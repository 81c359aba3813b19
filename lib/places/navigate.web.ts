import type * as Phone from './navigate';

export const openSystemChooser: typeof Phone.openSystemChooser = async () => false;

export const openNavigationApp: typeof Phone.openNavigationApp = async ({ webUrl }) => {
  window.open(webUrl, '_blank', 'noopener,noreferrer');
  return true;
};
