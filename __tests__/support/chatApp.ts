import { textsOf } from './chat';
import { eventually } from './client';
import { startApp } from './device';

const MODULES = ['service', 'store', 'keeping', 'fetching', 'reading', 'sending', 'tencent/carrier'];

/** Apps with the chat's service running, each seen through one event. They end with the test. */
export function chatApps() {
  const running = [];
  jest.doMock('@react-native-community/netinfo', () => ({ addEventListener() {} }));
  afterEach(() => Promise.all(running.splice(0).map((app) => app.kill())));

  async function start(url, eventId, { disk, isOffline = false } = {}) {
    let chat;
    const app = await startApp(url, disk, (load) => {
      chat = Object.assign({}, ...MODULES.map((name) => load(`chat/${name}`)));
      require('axios').interceptors.request.use((config) =>
        isOffline ? Promise.reject(new Error('Network Error')) : config,
      );
    });
    running.push(app);
    return {
      ...app,
      ...chat,
      chat: () => chat.chatOf(eventId),
      texts: () => textsOf(chat.chatOf(eventId).messages),
      waiting: () => app.outboxStore.getState().items,
      /** For an app that was started offline. */
      reconnect() {
        isOffline = false;
        return app.probe();
      },
      write(text) {
        chat.changeDraft(eventId, { text });
        return chat.sendDraft(eventId);
      },
    };
  }

  async function signedIn(url, eventId, person) {
    const app = await start(url, eventId);
    await app.signInAs(person);
    await eventually(() => expect(app.chat().isFetched).toBe(true));
    await Promise.all([app.booksStored(), app.chatsSettled()]);
    return app;
  }

  return { start, signedIn };
}
