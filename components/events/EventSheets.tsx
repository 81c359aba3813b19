import { mdiTrashCanOutline } from '@mdi/js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../hooks/useBook';
import { useEventEditor, useNewEvent, type EventValues } from '../../hooks/useEventForm';
import { useOnline } from '../../hooks/useSession';
import type { ScreenProps } from '../shell/routes';
import { useGo } from '../shell/useGo';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { FormSheet } from '../ui/FormSheet';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { Themed } from '../ui/Themed';
import { EventFields } from './EventFields';

export function NewEventSheet({ navigation }: ScreenProps<'NewEvent'>) {
  const editor = useNewEvent();
  return (
    <Themed colour={editor.draft.values.color}>
      <FormSheet
        title="Create event"
        editor={editor}
        onSaved={() => navigation.replace('Event', { eventId: editor.createdId() })}
      >
        <EventFields draft={editor.draft} />
      </FormSheet>
    </Themed>
  );
}

function DeleteEventDialog({ remove, onClose }: { remove(name: string): Promise<void>; onClose(): void }) {
  const { name } = useEvent();
  const go = useGo();
  const [typed, setTyped] = useState('');
  const deleting = useAction(async () => {
    await remove(typed);
    go.allEvents();
  });
  return (
    <Dialog
      title="Delete this event?"
      onClose={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button
            kind="danger"
            label="Delete for everyone"
            onPress={deleting.run}
            busy={deleting.busy}
            disabled={typed.trim() !== name}
          />
        </>
      }
    >
      <Text tone="muted">
        Its timeline, documents, chat and everything else are deleted for everyone. This cannot be undone.
      </Text>
      <TextField
        label="Event name"
        hint={`Type ${name} to confirm`}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={undefined}
        autoCorrect={false}
      />
    </Dialog>
  );
}

export function EditEventSheet() {
  const { draft, affectsTimeline, save, reload, remove } = useEventEditor();
  const online = useOnline();
  const [isDeleting, setDeleting] = useState(false);
  const [question, setQuestion] = useState<{ answer(moveTimeline: boolean | null): void }>();

  async function askAndSave(values: EventValues): Promise<unknown> {
    const moveTimeline =
      affectsTimeline(values) && (await new Promise<boolean | null>((answer) => setQuestion({ answer })));
    setQuestion(undefined);
    return moveTimeline !== null && save(values, moveTimeline);
  }

  return (
    <FormSheet title="Edit event" editor={{ draft, save: askAndSave, reload }}>
      <EventFields draft={draft} />
      <Button
        kind="danger"
        icon={mdiTrashCanOutline}
        label="Delete event"
        onPress={() => setDeleting(true)}
        disabled={!online}
      />
      {isDeleting && <DeleteEventDialog remove={remove} onClose={() => setDeleting(false)} />}
      {question && (
        <Dialog title="What about the timeline?" onClose={() => question.answer(null)} bare>
          <Row
            title="Move it along"
            detail="Day one at 19:00 stays day one at 19:00, on the new dates and in the new zone."
            onPress={() => question.answer(true)}
          />
          <Row
            title="Leave it where it is"
            detail="Every moment still happens at the same instant as before."
            onPress={() => question.answer(false)}
          />
        </Dialog>
      )}
    </FormSheet>
  );
}
