/** The first 32 of these hexadecimal digits as a version 4 UUID. */
export const asUuid = (hex: string): string =>
  hex.slice(0, 32).replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-a$4-$5');
