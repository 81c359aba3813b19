/** The browser rejects when the person closes the sheet, which is no failure. */
export const shareText =
  'share' in navigator ? (text: string) => navigator.share({ text }).catch(() => undefined) : null;
