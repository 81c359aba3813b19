const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/**
 * Joins folded lines before they are decoded, since a fold may fall inside a character. Each break that is
 * taken out is put back after the joined line, so that line numbers stay the file's own.
 */
export function unfold(bytes: Uint8Array): Uint8Array {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  let breaks = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at] as number;
    if (byte !== CR && byte !== LF) {
      joined[length++] = byte;
      continue;
    }
    // Some tools convert line ends twice, into CR CR LF.
    if (byte === CR && bytes[at + 1] === CR && bytes[at + 2] === LF) at++;
    if (byte === CR && bytes[at + 1] === LF) at++;
    breaks++;
    if (bytes[at + 1] === SPACE || bytes[at + 1] === TAB) at++;
    else for (; breaks > 0; breaks--) joined[length++] = LF;
  }
  return joined.subarray(0, length);
}
