/** A phone asks nobody before it ends an app. */
export function askBeforeClosing(_isBusy: () => boolean): void {}
