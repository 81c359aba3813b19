import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import type { SheetFocusProps } from './SheetFocus';

/** Takes the keyboard's focus while the sheet is on top, and gives it back. */
export function SheetFocus({ label, onEscape, style, children }: SheetFocusProps) {
  const panel = useRef<View>(null);
  const isOnTop = useIsFocused();

  useEffect(() => {
    const element = panel.current as unknown as HTMLElement;
    if (!isOnTop) return;
    const opener = document.activeElement as HTMLElement | null;
    if (!element.contains(opener)) element.focus();
    // Dialogs close on the key's release too; one that is open has the focus, and so gets the key alone.
    const closeOnEscape = (event: KeyboardEvent) => event.key === 'Escape' && onEscape();
    element.addEventListener('keyup', closeOnEscape);
    return () => {
      element.removeEventListener('keyup', closeOnEscape);
      opener?.focus({ preventScroll: true });
    };
  }, [isOnTop, onEscape]);

  return (
    <View ref={panel} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={style}>
      {children}
    </View>
  );
}
