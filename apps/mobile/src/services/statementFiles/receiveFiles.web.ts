import { takeSharedFiles } from '../installation/sharedFiles';
import { browserFile } from './browserFile';
import type { Arrival } from './types';

/** Hears of files that are dropped, pasted, or shared with the installed app. Returns how to stop. */
export function receiveFiles(hear: (arrival: Arrival) => void): () => void {
  function deliver(given: File[], needsConsent: boolean): void {
    if (given.length === 0) return;
    // A dropped folder cannot be read.
    void Promise.allSettled(given.map(browserFile)).then((results) => {
      const files = results.flatMap((one) => ('value' in one ? one.value : []));
      if (files.length > 0) hear({ files, needsConsent });
    });
  }
  function allowDrop(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
  }
  function drop(event: DragEvent): void {
    allowDrop(event);
    deliver([...(event.dataTransfer?.files ?? [])], false);
  }
  function paste({ clipboardData }: ClipboardEvent): void {
    // Text copied from a document often comes with a picture of itself.
    const files = [...(clipboardData?.files ?? [])];
    deliver(
      files.filter(({ type }) => !type.startsWith('image/')),
      false,
    );
  }

  const stop = new AbortController();
  document.addEventListener('dragover', allowDrop, { signal: stop.signal });
  document.addEventListener('drop', drop, { signal: stop.signal });
  document.addEventListener('paste', paste, { signal: stop.signal });
  void takeSharedFiles().then((files) => deliver(files, true));
  return () => stop.abort();
}
