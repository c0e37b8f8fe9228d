/** A native app is installed and updated by the system. */
export function keepInstalled(_offer: (update: () => void) => void): void {}
