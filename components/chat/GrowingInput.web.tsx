import { useLayoutEffect } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { GrowingInputProps } from './GrowingInput';

/** Safari reports the Enter that ends a composition only by this code. */
const COMPOSING = 229;

function fitToText(area: HTMLTextAreaElement): void {
  // Its row keeps its height while the box is measured, or the list above would lose its place.
  const row = area.parentElement as HTMLElement;
  row.style.minHeight = `${row.offsetHeight}px`;
  area.style.height = '0';
  area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  row.style.minHeight = '';
}

/** Enter sends, and Shift with Enter starts a new line. */
export function GrowingInput({ ref, onSend, ...input }: GrowingInputProps) {
  useLayoutEffect(() => fitToText(ref.current as unknown as HTMLTextAreaElement), [ref, input.value]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    onSend();
  }

  return <TextInput {...input} ref={ref} multiline enterKeyHint="send" onKeyPress={onKeyPress} />;
}
