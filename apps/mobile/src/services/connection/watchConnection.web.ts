export function watchConnection(
  listener: (isConnected: boolean) => void,
): () => void {
  const watching = new AbortController();
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => listener(navigator.onLine), {
      signal: watching.signal,
    });
  }
  return () => watching.abort();
}
