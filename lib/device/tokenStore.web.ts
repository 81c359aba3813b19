const KEY = 'production-book.token';

// Another tab signed in or out, so whatever this one shows may be someone else's.
window.addEventListener('storage', (event) => event.key === KEY && window.location.reload());

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) return localStorage.removeItem(KEY);
  localStorage.setItem(KEY, token);
  // Asks the browser not to evict the book when the disk runs low.
  void navigator.storage?.persist();
}
