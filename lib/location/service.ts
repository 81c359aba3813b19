import { SECOND } from '../../utils/time/days';
import { connectionStore } from '../api/connection';
import { outboxStore } from '../outbox/outbox';
import { on } from '../signals';
import { forgetPins, hearOf, holdsPins, pinStore, refreshPins } from './pins';
import {
  abandonSharing,
  queuedStops,
  renewWatch,
  resendTo,
  resumeSharing,
  reviewSharing,
  stopSharing,
} from './sharing';

const SIGN_OUT_WAITS = 4 * SECOND;

/** Signing out ends the token and wipes the outbox, so this is the last chance for a stop to leave. */
const stopsDelivered = (): Promise<void> =>
  new Promise((resolve) => {
    if (queuedStops().length === 0 || !connectionStore.getState().online) return resolve();
    const finish = () => {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    };
    const timer = setTimeout(finish, SIGN_OUT_WAITS);
    const unsubscribe = outboxStore.subscribe(() => queuedStops().length === 0 && finish());
  });

on('opened', resumeSharing);
on('woke', renewWatch);
on('sent', ({ kind, eventId }) => kind === 'stop-sharing' && resendTo(eventId));
on('signingOut', () => stopSharing().then(stopsDelivered));

on('frame', (frame) => frame.type === 'location' && hearOf(frame.eventId, frame.userId, frame.ping));
on('caughtUp', (eventId) => holdsPins(eventId) && refreshPins(eventId));

on('book', (book, previous) => {
  if (!book.me.onMap) forgetPins(book.event.id);
  return (book.me !== previous?.me || book.event !== previous.event) && reviewSharing();
});
on('eventGone', (eventId) => {
  forgetPins(eventId);
  return reviewSharing();
});
on('closed', () => {
  pinStore.setState({ events: {} });
  return abandonSharing();
});
