import axios from 'axios';
import { create } from 'zustand';
import { backoff } from '../../utils/backoff';
import { API_HEADER } from '../../utils/model/live';
import { watchNetwork } from '../device/network';
import { serverUrl } from '../preferences';
import { emit } from '../signals';

/** Online means that our own server answers, whatever the Wi-Fi symbol says. */
export const connectionStore = create(() => ({ online: true }));

let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

export function markOnline(): void {
  clearTimeout(retry);
  failures = 0;
  if (!connectionStore.getState().online) connectionStore.setState({ online: true });
}

export function markOffline(): void {
  if (!connectionStore.getState().online) return;
  connectionStore.setState({ online: false });
  probeLater();
}

function probeLater(): void {
  clearTimeout(retry);
  retry = setTimeout(() => void probe(), backoff(failures++, 500, 8000));
}

export async function probe(): Promise<void> {
  const reply = await axios.get(serverUrl('/api/health'), { timeout: 6000 }).catch(() => undefined);
  if (reply?.headers[API_HEADER]) return markOnline();
  if (connectionStore.getState().online) markOffline();
  else probeLater();
}

export function watchConnection(): void {
  watchNetwork({
    lost: markOffline,
    retry() {
      if (!connectionStore.getState().online) void probe();
      void emit('woke');
    },
  });
}

/** Calls back whenever the server can be reached again. */
export const onReconnect = (listener: () => unknown): (() => void) =>
  connectionStore.subscribe(({ online }) => online && listener());
