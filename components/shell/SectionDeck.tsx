import { memo, useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks/useBook';
import { InFront } from '../../hooks/useIsInFront';
import { useLayout } from '../../hooks/useLayout';
import { panesOf, type PaneKey } from '../../utils/access/panes';
import { Column } from '../ui/layout';
import { PageChrome } from '../ui/Page';
import { OUT_OF_SIGHT } from './outOfSight';
import { Recoverable } from './Recoverable';
import { PANES } from './sections';
import { Strips } from './Strips';
import { useDrawnSections } from './useDrawnSections';
import { useGo } from './useGo';

const Section = memo(function Section({ pane, view }: { pane: PaneKey; view?: string }) {
  const found = { Screen: PANES[pane].screen() };
  return <found.Screen view={view} />;
});

/** One page of an event, with the shell's strips and its way back. */
export function Leaf({
  pane,
  isInFront = true,
  children,
}: {
  pane?: PaneKey;
  isInFront?: boolean;
  children: ReactNode;
}) {
  const isStacked = useLayout() === 'stack';
  const go = useGo();
  const chrome = useMemo(
    () => ({
      onBack: isStacked ? (pane ? go.home : go.allEvents) : undefined,
      strips: isInFront && <Strips section={pane} />,
    }),
    [isStacked, pane, go, isInFront],
  );
  // The section is shown first, and told afterwards.
  const isToldInFront = useDeferredValue(isInFront);
  return (
    <View aria-hidden={!isInFront} style={[StyleSheet.absoluteFill, !isInFront && OUT_OF_SIGHT]}>
      <InFront value={isToldInFront}>
        <PageChrome value={chrome}>
          <Recoverable>{children}</Recoverable>
        </PageChrome>
      </InFront>
    </View>
  );
}

/** Beside a sidebar the other sections stay drawn behind this one, so a switch is quick and loses nobody's place. */
export function SectionDeck({ current, view }: { current: PaneKey; view: string | undefined }) {
  const panes = panesOf(useMe());
  const keepsOthers = useLayout() !== 'stack' && view === undefined;
  const { drawn, postpone } = useDrawnSections(
    panes.filter((pane) => pane === current || (keepsOthers && !PANES[pane].onlyInFront)),
    current,
  );
  // A field that has gone out of sight must not keep the keys.
  useEffect(() => Keyboard.dismiss, [current]);
  return (
    <Column fill onTouchStart={postpone} onTouchMove={postpone}>
      {drawn.map((pane) => (
        <Leaf key={`${pane}/${view}`} pane={pane} isInFront={pane === current}>
          <Section pane={pane} view={view} />
        </Leaf>
      ))}
    </Column>
  );
}
