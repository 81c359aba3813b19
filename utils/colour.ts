export const EVENT_COLOURS = [
  { name: 'Pine', value: '#0f6b5c' },
  { name: 'Ocean', value: '#1d5fa8' },
  { name: 'Indigo', value: '#4a4aa8' },
  { name: 'Plum', value: '#8a3a7c' },
  { name: 'Berry', value: '#b02a4c' },
  { name: 'Rust', value: '#b04a17' },
  { name: 'Olive', value: '#5f6b14' },
  { name: 'Slate', value: '#46525e' },
] as const;

const channels = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const toHex = (values: number[]): string =>
  `#${values.map((value) => Math.round(Math.min(255, value)).toString(16).padStart(2, '0')).join('')}`;

/** `share` of the way from one `#rrggbb` to another. */
export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  return toHex(channels(from).map((value, index) => value + ((target[index] ?? 0) - value) * share));
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const [first, second] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(first / second, second / first);
}

/** The colour, darkened or lightened just enough to stand out from the ground by that ratio. */
export function standingOut(colour: string, ground: string, ratio: number): string {
  const onDark = luminance(ground) < 0.2;
  // Turning the colour up first keeps its hue lively, where white alone would grey it.
  const gain = onDark ? Math.max(1, 200 / Math.max(1, ...channels(colour))) : 1;
  const start = onDark ? mix(toHex(channels(colour).map((value) => value * gain)), '#ffffff', 0.3) : colour;
  let result = start;
  for (let share = 0.04; share <= 1 && contrast(result, ground) < ratio; share += 0.04) {
    result = mix(start, onDark ? '#ffffff' : '#000000', share);
  }
  return result;
}
