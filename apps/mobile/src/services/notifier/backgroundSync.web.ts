// A closed page runs nothing.
export function defineBackgroundSync(): void {}
export async function startBackgroundSync(): Promise<void> {}
export async function stopBackgroundSync(): Promise<void> {}
