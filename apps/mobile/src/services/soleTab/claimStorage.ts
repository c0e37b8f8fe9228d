/** A phone runs one copy of the app, so its storage is never taken. */
export function claimStorage(_onTaken: () => void): () => void {
  return () => undefined;
}
