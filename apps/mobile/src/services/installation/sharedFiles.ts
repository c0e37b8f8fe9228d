// In a browser only. The service worker receives what is shared to the installed app, and keeps it for the page.

const CACHE = 'shared-files';

/** Replaces an earlier share that was never taken. */
export async function keepSharedFiles(files: readonly File[]): Promise<void> {
  await caches.delete(CACHE);
  const cache = await caches.open(CACHE);
  for (const [index, file] of files.entries()) {
    const headers = { name: encodeURIComponent(file.name) };
    await cache.put(`/share/${index}`, new Response(file, { headers }));
  }
}

/** Gives each shared file once. */
export async function takeSharedFiles(): Promise<File[]> {
  if (!isSecureContext || !(await caches.has(CACHE))) return [];
  const kept = await (await caches.open(CACHE)).matchAll();
  const files = await Promise.all(
    kept.map(async (response) => {
      const name = decodeURIComponent(response.headers.get('name') ?? '');
      const content = await response.blob();
      return new File([content], name, { type: content.type });
    }),
  );
  await caches.delete(CACHE);
  return files;
}
