export function SettingsSheet() {
  return null;
}
