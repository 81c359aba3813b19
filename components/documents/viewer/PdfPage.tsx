import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { memo, useEffect, useRef, useState, type CSSProperties } from 'react';

/** Safari refuses a canvas above 16 million pixels, and several are alive at once. */
const MOST_PIXELS = 6_000_000;

const LAYER: CSSProperties = { position: 'absolute', inset: 0 };
const SPOKEN_ONLY: CSSProperties = { ...LAYER, margin: 0, overflow: 'hidden', clipPath: 'inset(50%)' };
const NOTE: CSSProperties = { ...LAYER, padding: 24, font: '16px sans-serif', color: '#1b1c1a' };

/** A part of a page, in fractions of its width and height. */
interface Part {
  left: number;
  top: number;
  width: number;
  height: number;
}

const WHOLE: Part = { left: 0, top: 0, width: 1, height: 1 };

function empty(layer: HTMLElement): void {
  // Safari counts a canvas against its memory until its size is zero.
  for (const canvas of layer.querySelectorAll('canvas')) canvas.width = 0;
  layer.replaceChildren();
}

/** Draws a part as it looks on a page `pageWidth` wide. What the layer holds stays until the new picture is ready. */
function draw(page: PDFPageProxy, part: Part, pageWidth: number, layer: HTMLElement, onFailure: () => void) {
  const natural = page.getViewport({ scale: 1 });
  const area = natural.width * part.width * natural.height * part.height;
  const scale = Math.min((pageWidth * devicePixelRatio) / natural.width, Math.sqrt(MOST_PIXELS / area));
  const [width, height] = [natural.width * scale, natural.height * scale];

  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(width * part.width));
  canvas.height = Math.max(1, Math.round(height * part.height));
  canvas.style.position = 'absolute';
  for (const side of ['left', 'top', 'width', 'height'] as const) canvas.style[side] = `${part[side] * 100}%`;

  const viewport = page.getViewport({ scale, offsetX: -width * part.left, offsetY: -height * part.top });
  const task = page.render({ canvas, viewport });
  task.promise.then(
    () => {
      empty(layer);
      layer.append(canvas);
    },
    (error: Error) => {
      canvas.width = 0;
      if (error.name !== 'RenderingCancelledException') onFailure();
    },
  );
  return () => task.cancel();
}

function partIn(frame: DOMRect, page: DOMRect): Part | undefined {
  const [left, top] = [Math.max(frame.left, page.left), Math.max(frame.top, page.top)];
  const [width, height] = [
    Math.min(frame.right, page.right) - left,
    Math.min(frame.bottom, page.bottom) - top,
  ];
  if (width <= 0 || height <= 0) return undefined;
  return {
    left: (left - page.left) / page.width,
    top: (top - page.top) / page.height,
    width: width / page.width,
    height: height / page.height,
  };
}

interface DrawingProps {
  page: PDFPageProxy;
  fitted: number;
  frame: DOMRect | undefined;
  onFailure(): void;
}

/** The whole page at the size that fits, and over it, when zoomed, just the part on the screen in full detail. */
function Drawing({ page, fitted, frame, onFailure }: DrawingProps) {
  const whole = useRef<HTMLDivElement>(null);
  const detail = useRef<HTMLDivElement>(null);
  const [words, setWords] = useState('');

  useEffect(
    () => draw(page, WHOLE, fitted, whole.current as HTMLElement, onFailure),
    [page, fitted, onFailure],
  );

  useEffect(() => {
    const layer = detail.current as HTMLElement;
    const box = layer.getBoundingClientRect();
    const part = frame && box.width > fitted + 1 && partIn(frame, box);
    return part ? draw(page, part, box.width, layer, onFailure) : empty(layer);
  }, [page, fitted, frame, onFailure]);

  useEffect(() => {
    const layers = [whole.current, detail.current] as HTMLElement[];
    page.getTextContent().then(
      ({ items }) =>
        setWords(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('')),
      // The picture stands without its words.
      () => undefined,
    );
    return () => {
      layers.forEach(empty);
      page.cleanup();
    };
  }, [page]);

  return (
    <>
      <div ref={whole} style={LAYER} />
      <div ref={detail} style={LAYER} />
      <p style={SPOKEN_ONLY}>{words}</p>
    </>
  );
}

interface Props {
  pdf: PDFDocumentProxy;
  number: number;
  /** Its shape until it has been read. */
  likelyAspect: number;
  /** Its width without zoom. Undefined while it is far from the screen, where it holds no picture. */
  fitted: number | undefined;
  /** Where the screen came to rest. */
  frame: DOMRect | undefined;
}

export const PdfPage = memo(function PdfPage({ pdf, number, likelyAspect, fitted, frame }: Props) {
  const [page, setPage] = useState<PDFPageProxy>();
  const [hasFailed, setFailed] = useState(false);
  const [onFailure] = useState(() => () => setFailed(true));
  const isNear = fitted !== undefined;
  useEffect(() => {
    if (isNear) pdf.getPage(number).then(setPage, onFailure);
  }, [pdf, number, isNear, onFailure]);

  const size = page?.getViewport({ scale: 1 });
  const style: CSSProperties = {
    position: 'relative',
    flex: 'none',
    aspectRatio: size ? size.width / size.height : likelyAspect,
    background: '#ffffff',
    outline: '1px solid rgba(0, 0, 0, 0.12)',
  };
  return (
    <div role="group" aria-label={`Page ${number}`} style={style}>
      {hasFailed ? (
        <div style={NOTE}>This page is damaged and cannot be shown.</div>
      ) : (
        page && isNear && <Drawing page={page} fitted={fitted} frame={frame} onFailure={onFailure} />
      )}
    </div>
  );
});
