import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import { Refusal } from '../../model/errors';
import { LIMITS } from '../../model/limits';
import type { Pace } from '../reading';

/** Deflate grows a slice a thousandfold at most, which bounds the work between two checks. */
const SLICE_BYTES = 8 * 1024;

const isNeeded = (name: string) => /\.(xml|rels)$/.test(name);

const tooLarge = () =>
  new Refusal('too_large', `This workbook exceeds ${LIMITS.importUnpackedBytes / 2 ** 20} MB once unpacked`);

function declaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let total = 0;
  let entries = 0;
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      total += originalSize;
      if (total > LIMITS.importUnpackedBytes || ++entries > 0xffff) throw tooLarge();
      if (isNeeded(name)) sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

/** The XML parts of a workbook. Each is held to the size that the archive declares, which may be a lie. */
export async function unpackWorkbook(bytes: Uint8Array, pace: Pace): Promise<Record<string, Uint8Array>> {
  const sizes = declaredSizes(bytes);
  const parts: Record<string, Uint8Array> = {};
  const unzip = new Unzip((file) => {
    const size = sizes.get(file.name);
    if (size === undefined || parts[file.name]) return;
    const part = (parts[file.name] = new Uint8Array(size));
    let filled = 0;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      if (filled + chunk.length > size) throw new RangeError('Larger than declared');
      part.set(chunk, filled);
      filled += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    unzip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length);
    await pace(at / bytes.length);
  }
  return parts;
}
