import { useWindowDimensions } from 'react-native';

export type Layout = 'stack' | 'rail' | 'sidebar';

/** Most portrait tablets fall between a phone's stack and the full sidebar, and get a labelled rail. */
export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  if (width < 600 || height < 480) return 'stack';
  return width < 900 ? 'rail' : 'sidebar';
}
