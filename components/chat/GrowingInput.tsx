import { useEffect, useState, type RefObject } from 'react';
import { Keyboard, TextInput, type TextInputProps } from 'react-native';

/** A hardware keyboard leaves only a bar of shortcuts on the screen. */
const LOWEST_KEYBOARD = 120;

export interface GrowingInputProps extends TextInputProps {
  ref: RefObject<TextInput | null>;
  onSend(): void;
}

/** Return sends on a hardware keyboard, and starts a new line on the one on the screen. */
export function GrowingInput({ onSend, ...input }: GrowingInputProps) {
  const [isOnScreen, setOnScreen] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setOnScreen(endCoordinates.height > LOWEST_KEYBOARD),
      ),
      Keyboard.addListener('keyboardDidHide', () => setOnScreen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return (
    <TextInput
      {...input}
      multiline
      submitBehavior={isOnScreen ? 'newline' : 'submit'}
      onSubmitEditing={isOnScreen ? undefined : onSend}
    />
  );
}
