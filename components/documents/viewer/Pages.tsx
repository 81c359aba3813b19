'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Move, Position, Problem, ReadPart } from './messages';
import { openContent, Unreadable, type Content } from './openContent';
import { Stage } from './Stage';

interface Props {
  name: string;
  mimeType: string;
  sizeBytes: number;
  ground: string;
  /** Carried out whenever its serial changes. */
  move: Move & { serial: number };
  readPart: ReadPart;
  onPosition(position: Position): unknown;
  onProblem(problem: Problem): unknown;
  dom?: DOMProps;
}

/** A PDF's pages or a picture: part of the page on the web, and a web view of its own on phones. */
export default function Pages({ name, ground, move, onPosition, onProblem, ...file }: Props) {
  const [content, setContent] = useState<Content>();

  const open = useEffectEvent((closed: AbortSignal) =>
    openContent(file, closed).then(setContent, (error: unknown) => {
      if (!closed.aborted) onProblem(error instanceof Unreadable ? error.problem : 'viewer');
    }),
  );
  useEffect(() => {
    const controller = new AbortController();
    void open(controller.signal);
    return () => controller.abort();
  }, []);

  return (
    <div style={{ position: 'absolute', inset: 0, background: ground }}>
      {content && <Stage name={name} content={content} move={move} onPosition={onPosition} />}
    </div>
  );
}
