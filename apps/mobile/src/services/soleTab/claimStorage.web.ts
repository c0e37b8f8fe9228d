/**
 * Tabs share one outbox, cache and refresh token, and each would store its own over the other's.
 * So the latest tab takes them, and `onTaken` must stop this one. Returns a function that stops listening.
 */
export function claimStorage(onTaken: () => void): () => void {
  // Not a Web Lock, which a page served by plain HTTP on a home network lacks.
  const tabs = new BroadcastChannel('sole-tab');
  tabs.onmessage = onTaken;
  tabs.postMessage('taken');
  return () => tabs.close();
}
