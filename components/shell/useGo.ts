import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useEventId } from '../../hooks/useBook';
import type { PaneKey } from '../../utils/access/panes';
import type { Routes } from './routes';
import { turnTo } from './turnTo';

/** Moving about within the event on screen. The result is stable, so memoised rows can hold it. */
export function useGo() {
  const navigation = useNavigation<NativeStackNavigationProp<Routes>>();
  const eventId = useEventId();
  return useMemo(() => {
    const sheetAt = (section: Routes['Sheet']['section'], sheet: string, id?: string) => ({
      eventId,
      section,
      sheet,
      ...(id && { id }),
    });
    return {
      /** Returns to it if it is already below, so the stack stays short. */
      section: (section: PaneKey, view?: string) =>
        navigation.navigate('Event', { eventId, section, ...(view && { view }) }, { pop: true }),
      /** `section`, for the sidebar, which stays as it is. */
      turnTo: (section: PaneKey) => navigation.dispatch(turnTo({ eventId, section })),
      sheet: (...at: Parameters<typeof sheetAt>) => navigation.push('Sheet', sheetAt(...at)),
      /** Puts another sheet in this one's place. */
      swapSheet: (...at: Parameters<typeof sheetAt>) => navigation.replace('Sheet', sheetAt(...at)),
      back: () => navigation.goBack(),
      home: () => navigation.popTo('Event', { eventId }),
      allEvents: () => navigation.popTo('Events'),
    };
  }, [navigation, eventId]);
}
