/** What every call carries. It is apart from the client, which a start then need not load. */
export const target = { address: '', languages: '' };

export function setApiAddress(address: string): void {
  target.address = address;
}

/** The first words refusals that come before the server knows the member. Their regions decide how it writes dates. */
export function setApiLocales(locales: readonly string[]): void {
  target.languages = locales.join(',');
}
