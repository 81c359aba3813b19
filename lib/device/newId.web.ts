import { asUuid } from '../../utils/uuid';

/** `crypto.randomUUID` is missing on a plain-HTTP address. */
export const newId = (): string =>
  asUuid(
    Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    ),
  );
