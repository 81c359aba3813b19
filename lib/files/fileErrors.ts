import { Refusal } from '../../utils/model/errors';

export const brokenDownload = (): Refusal =>
  new Refusal('offline', 'The file did not arrive whole. Check the connection and try again.');

export const noRoom = (): Refusal =>
  new Refusal('too_large', 'There is no room for this file on this device. Free some space.');
