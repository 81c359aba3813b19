/** A phone's app is on the device already. */
export const installOffline = (_onUpdate: (apply: () => void) => void): void => undefined;

export const whenReadyOffline = (): Promise<boolean> => Promise.resolve(true);
