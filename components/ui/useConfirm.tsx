import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useClosing } from './useClosing';

export interface Question {
  title: string;
  text?: string;
  /** The verb on the button: "Delete", not "OK". */
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

/** `if (await confirm({...}))`. Render `dialog` anywhere in the same component. */
export function useConfirm(): { confirm(question: Question): Promise<boolean>; dialog: ReactNode } {
  const [open, setOpen] = useState<Question & { resolve(yes: boolean): void }>();
  const { closeThen, onGone } = useClosing();
  const answer = (yes: boolean) => () =>
    closeThen(() => {
      setOpen(undefined);
      open?.resolve(yes);
    });
  return {
    confirm: (question) => new Promise((resolve) => setOpen({ ...question, resolve })),
    dialog: open && (
      <Dialog
        title={open.title}
        onClose={answer(false)}
        onGone={onGone}
        buttons={
          <>
            <Button label={open.cancel ?? 'Cancel'} onPress={answer(false)} />
            <Button label={open.confirm} kind={open.danger ? 'danger' : 'primary'} onPress={answer(true)} />
          </>
        }
      >
        {open.text ? <Text tone="muted">{open.text}</Text> : null}
      </Dialog>
    ),
  };
}
