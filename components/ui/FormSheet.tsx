import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiTrashCanOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import type { Editor } from '../../hooks/useRecordEditor';
import { useOnline } from '../../hooks/useSession';
import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { SubmitContext } from './TextField';
import { useConfirm, type Question } from './useConfirm';
import { useLeaveGuard } from './useLeaveGuard';

interface Props<Values> extends Pick<SheetProps, 'title' | 'size'> {
  editor: Pick<Editor<Values>, 'draft' | 'save'> & Partial<Editor<Values>>;
  saveLabel?: string;
  /** Where to go after saving, if not back. */
  onSaved?(): void;
  /** Asked before the editor's `remove` runs. */
  deletion?: Omit<Question, 'confirm'>;
  onDeleted?(): void;
  children: ReactNode;
}

/** Every form: Save, the offline notice, "Changed by someone else", Delete, and a question before a draft is lost. */
export function FormSheet<Values>({
  editor,
  saveLabel = 'Save',
  onSaved,
  deletion,
  onDeleted,
  children,
  ...sheet
}: Props<Values>) {
  const { draft, save, reload, remove } = editor;
  const online = useOnline();
  const guard = useLeaveGuard(draft.isDirty);
  const { confirm, dialog } = useConfirm();
  const deleting = useAction(async () => {
    await remove?.();
    guard.leave(onDeleted);
  });
  const isGone = editor.isGone === true && !deleting.busy;

  async function submit(): Promise<void> {
    if (!online || isGone) return;
    // `save` gives false when the person backed out of a question that it asked.
    let backedOut = false;
    const saved = await draft.submit(async (values) => (backedOut = (await save(values)) === false));
    if (saved && !backedOut) guard.leave(onSaved);
  }

  async function askToDelete(): Promise<void> {
    if (deletion && (await confirm({ ...deletion, confirm: 'Delete', danger: true }))) await deleting.run();
  }

  function problem(): ReactNode {
    const failed = { mood: 'danger', icon: mdiAlertCircleOutline } as const;
    if (isGone) return <Banner {...failed} text="This is no longer in the book." />;
    if (!online)
      return (
        <Banner
          icon={mdiCloudOffOutline}
          text="You are offline. What you typed stays here until you can save it."
        />
      );
    if (draft.hasErrors) return <Banner {...failed} text="Check the marked fields." />;
    if (!draft.failure || draft.failure.code === 'offline')
      return draft.failure && <Banner {...failed} text="The connection dropped. Try again." />;
    const action =
      draft.failure.code === 'stale' && reload ? { label: 'Reload', onPress: reload } : undefined;
    return <Banner {...failed} text={draft.failure.message} action={action} />;
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <>
          {problem()}
          <Button
            kind="primary"
            label={saveLabel}
            onPress={submit}
            busy={draft.busy}
            disabled={!online || isGone}
          />
        </>
      }
    >
      <SubmitContext value={submit}>{children}</SubmitContext>
      {remove && deletion && !isGone && (
        <Button
          kind="danger"
          icon={mdiTrashCanOutline}
          label="Delete"
          onPress={askToDelete}
          busy={deleting.busy}
          disabled={!online}
        />
      )}
      {dialog}
      {guard.dialog}
    </Sheet>
  );
}
