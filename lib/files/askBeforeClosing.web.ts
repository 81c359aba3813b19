/** Has the browser ask before the tab is closed or reloaded while `isBusy`. */
export function askBeforeClosing(isBusy: () => boolean): void {
  window.addEventListener('beforeunload', (event) => isBusy() && event.preventDefault());
}
