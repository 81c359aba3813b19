// Part of the service worker: a tap on a notification opens its screen, in a tab that is open if there is one.
async function openPath(path) {
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(path);
  tab.postMessage({ openPath: path });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPath(event.notification.data.path));
});
