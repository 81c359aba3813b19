/** The origin of a typed address or a pasted link, on HTTPS unless it says otherwise. */
export function parseServerAddress(typed: string): string | null {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\w.-]+(?::\d{1,5})?)(?:[/?#].*)?$/i.exec(typed.trim()) ?? [];
  return host ? (scheme + host).toLowerCase() : null;
}
