import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import { newId } from '../device';
import { phoneFile } from './phoneFile';
import type { Arrival, StatementFile } from './types';

// Android lends a file, and iOS copies it into the app's Inbox. Any other address could name the app's own data.
const OPENED_FILE =
  Platform.OS === 'android' ? /^content:\/\// : /^file:\/\/.*\/[\w.-]*Inbox\//;
const SHARED_FILE = Platform.OS === 'android' ? /^content:\/\// : /^file:\/\//;

let hasSeenLaunch = false;
let isTaking = false;

/** Hears of files sent by Share or "Open with", those that launched the app too. Returns how to stop. */
export function receiveFiles(hear: (arrival: Arrival) => void): () => void {
  function deliver(files: StatementFile[]): void {
    if (files.length > 0) hear({ files, needsConsent: false });
  }
  function look(url?: string | null): void {
    if (url && OPENED_FILE.test(url)) deliver([phoneFile(url)]);
    // It throws in a build without the share extension, such as Expo Go.
    else takeShared().then(deliver, () => undefined);
  }

  if (hasSeenLaunch) look();
  else void Linking.getInitialURL().then(look);
  hasSeenLaunch = true;
  const opened = Linking.addEventListener('url', ({ url }) => look(url));
  const returned = AppState.addEventListener('change', (state) => {
    if (state === 'active') look();
  });
  return () => {
    opened.remove();
    returned.remove();
  };
}

async function takeShared(): Promise<StatementFile[]> {
  // A share both opens an address and brings the app forward.
  if (isTaking) return [];
  isTaking = true;
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return [];
    // Resolving a shared link would fetch it.
    const areFiles = payloads.every(({ value }) => SHARED_FILE.test(value));
    const resolved = areFiles ? await getResolvedSharedPayloadsAsync() : [];
    const files = resolved.flatMap(({ contentUri, originalName }) =>
      contentUri ? phoneFile(movedToCache(contentUri), originalName) : [],
    );
    clearSharedPayloads();
    return files;
  } finally {
    isTaking = false;
  }
}

/** Clearing a share erases the library's copy, and the upload is still to come. */
function movedToCache(uri: string): string {
  const kept = new File(Paths.cache, `statement-${newId()}`);
  new File(uri).moveSync(kept);
  return kept.uri;
}
