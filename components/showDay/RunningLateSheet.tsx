export function RunningLateSheet() {
  return null;
}
