import { useState } from 'react';

/** FlashList would draw two rows at a time, and lay out the whole page after each pair. */
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 20 };

/** Props for a FlashList that shows what is in sight first, and prepares the rows around it afterwards. */
export function useQuickStart(onLoad?: (info: { elapsedTimeInMs: number }) => void) {
  const [isShown, setShown] = useState(false);
  return {
    overrideProps: WHOLE_SCREEN_AT_ONCE,
    drawDistance: isShown ? 500 : 0,
    onLoad(info: { elapsedTimeInMs: number }) {
      setShown(true);
      onLoad?.(info);
    },
  };
}
