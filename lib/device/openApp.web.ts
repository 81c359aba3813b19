/** A call or a mail leaves the page where it is, and would leave an empty tab behind if given one. */
export async function openApp(url: string): Promise<void> {
  window.open(url, url.startsWith('https:') ? '_blank' : '_self', 'noopener');
}
