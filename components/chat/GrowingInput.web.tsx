import { useLayoutEffect, useRef } from 'react';
import { TextInput, type TextInputKeyPressEvent, type TextInputProps } from 'react-native';

/** Safari reports the Enter that ends a composition only by this code. */
const COMPOSING = 229;

/** Enter sends, and Shift with Enter starts a new line. */
export function GrowingInput({ onSend, ...input }: TextInputProps & { onSend(): void }) {
  const box = useRef<TextInput>(null);
  useLayoutEffect(() => {
    const area = box.current as unknown as HTMLTextAreaElement;
    area.style.height = '0';
    area.style.height = `${area.scrollHeight + area.offsetHeight - area.clientHeight}px`;
  }, [input.value]);

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === COMPOSING) return;
    event.preventDefault();
    onSend();
  }

  return <TextInput {...input} ref={box} multiline enterKeyHint="send" onKeyPress={onKeyPress} />;
}
