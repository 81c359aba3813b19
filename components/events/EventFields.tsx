import { mdiCheck } from '@mdi/js';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { Draft } from '../../hooks/useDraft';
import type { EventValues } from '../../hooks/useEventForm';
import { EVENT_COLOURS } from '../../utils/colour';
import { zoneChoices } from '../../utils/time/zoneChoices';
import { Field } from '../ui/Field';
import { Glyph } from '../ui/Glyph';
import { Line } from '../ui/layout';
import { SelectField } from '../ui/SelectField';
import { Tap } from '../ui/Tap';
import { TextField } from '../ui/TextField';
import { TARGET } from '../ui/theme';
import { WhenField } from '../ui/WhenField';

export function EventFields({ draft }: { draft: Draft<EventValues> }) {
  const { firstDay, lastDay, timeZone } = draft.values;
  const zones = useMemo(() => zoneChoices(timeZone), [timeZone]);
  const colour = draft.field('color');

  function setFirstDay(day: string): void {
    draft.field('firstDay').onChange(day);
    if (lastDay === firstDay || lastDay < day) draft.field('lastDay').onChange(day);
  }

  return (
    <>
      <TextField label="Name" {...draft.field('name')} />
      <Line wrap gap={12}>
        <WhenField fill mode="date" label="First day" {...draft.field('firstDay')} onChange={setFirstDay} />
        <WhenField fill mode="date" label="Last day" {...draft.field('lastDay')} />
      </Line>
      <SelectField
        label="Time zone"
        hint="Everyone sees the book's times in this zone, wherever they are."
        options={zones}
        {...draft.field('timeZone')}
      />
      <Field label="Colour" error={colour.error}>
        <Line wrap role="radiogroup" aria-label="Colour">
          {EVENT_COLOURS.map(({ name, value }) => (
            <Tap
              key={value}
              role="radio"
              aria-label={name}
              aria-checked={value === colour.value}
              onPress={() => colour.onChange(value)}
              style={[styles.swatch, { backgroundColor: value }]}
            >
              {value === colour.value && <Glyph path={mdiCheck} size={24} color="#ffffff" />}
            </Tap>
          ))}
        </Line>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
