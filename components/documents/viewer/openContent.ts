import { getDocument, PDFWorker, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Problem, ReadPart } from './messages';

/** Each part crosses a phone's bridge as one string, and 25 MB at once would freeze the app. */
const PART_BYTES = 768 * 1024;

/** Filled by scripts/copyPdfResources.js. */
const RESOURCES = (process.env.EXPO_BASE_URL ?? '').replace(/\/?$/, '/pdf/');

/** `aspect` is the first page's width over its height. */
export type Content = { aspect: number } & ({ pdf: PDFDocumentProxy } | { imageUrl: string });

export class Unreadable extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}

/** `fetch` cannot read the files that a phone's build carries. */
const readResource = <T>(name: string, responseType: 'text' | 'json') =>
  new Promise<T>((resolve, reject) => {
    const request = Object.assign(new XMLHttpRequest(), { responseType, onerror: reject });
    request.onload = () => (request.status < 400 ? resolve(request.response as T) : reject(new Error(name)));
    request.open('GET', RESOURCES + name);
    request.send();
  });

const fromBase64 = async (text: string) => (await fetch(`data:;base64,${text}`)).blob();

/** Chinese, Japanese and Korean text needs these when its font is not in the file. */
class CharacterMaps {
  private all?: Promise<Record<string, string>>;

  async fetch({ name }: { name: string }) {
    const all = await (this.all ??= readResource('character-maps.json', 'json'));
    const bytes = await fromBase64(all[name] ?? '');
    return { cMapData: new Uint8Array(await bytes.arrayBuffer()), isCompressed: true };
  }
}

/** Registers what to release when the viewer closes, and runs it at once if that has happened. */
function releaseOn(closed: AbortSignal, release: () => unknown): void {
  if (closed.aborted) release();
  else closed.addEventListener('abort', release);
}

function urlOf(bytes: Blob, closed: AbortSignal): string {
  const url = URL.createObjectURL(bytes);
  releaseOn(closed, () => URL.revokeObjectURL(url));
  return url;
}

async function openPdf(bytes: Blob, closed: AbortSignal): Promise<Content> {
  const script = new Blob([await readResource<string>('worker.js', 'text')], { type: 'text/javascript' });
  const port = new Worker(urlOf(script, closed));
  const crashed = new Promise<never>((_resolve, reject) => (port.onerror = reject));
  const task = getDocument({
    data: await bytes.arrayBuffer(),
    worker: PDFWorker.create({ port, verbosity: 0 }),
    verbosity: 0,
    isEvalSupported: false,
    CMapReaderFactory: CharacterMaps,
    standardFontDataUrl: RESOURCES,
    wasmUrl: RESOURCES,
  });
  releaseOn(closed, () =>
    Promise.race([task.destroy(), crashed])
      .catch(() => undefined)
      .then(() => port.terminate()),
  );

  const opened = task.promise
    .then(async (pdf) => {
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      return { pdf, aspect: width / height };
    })
    .catch((error: Error) => {
      throw new Unreadable(error.name === 'PasswordException' ? 'password' : 'damaged');
    });
  return Promise.race([opened, crashed]);
}

const openImage = (bytes: Blob, closed: AbortSignal) =>
  new Promise<Content>((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve({ imageUrl: image.src, aspect: image.naturalWidth / image.naturalHeight });
    image.onerror = () => reject(new Unreadable('image'));
    image.src = urlOf(bytes, closed);
  });

export async function openContent(
  { mimeType, sizeBytes, readPart }: { mimeType: string; sizeBytes: number; readPart: ReadPart },
  closed: AbortSignal,
): Promise<Content> {
  const parts: Blob[] = [];
  for (let start = 0; start < sizeBytes; start += PART_BYTES) {
    closed.throwIfAborted();
    parts.push(await fromBase64(await readPart(start, Math.min(sizeBytes, start + PART_BYTES))));
  }
  const bytes = new Blob(parts, { type: mimeType });
  return mimeType === 'application/pdf' ? openPdf(bytes, closed) : openImage(bytes, closed);
}
