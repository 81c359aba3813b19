export function NotificationsHint() {
  return null;
}
