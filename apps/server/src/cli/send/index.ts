import { isPrivateHost } from '@finance-habit/core/member';
import { OperatorError } from '../../db/operatorError';
import { sendStatement, type Destination } from './sendStatement';
import { watchFolder } from './watchFolder';

export interface SendOptions {
  server: string;
  watch?: string;
}

/** Sends the files, then with `watch` every statement that lands in that folder. */
export async function send(
  files: readonly string[],
  { server, watch }: SendOptions,
): Promise<void> {
  if (files.length === 0 && !watch) {
    throw new OperatorError('Name a file to send, or a folder to --watch.');
  }
  const destination = destinationOf(server, process.env.UPLOAD_KEY?.trim());
  for (const file of files) {
    const { outcome, message } = await sendStatement(destination, file);
    if (outcome === 'sent') {
      console.log(`${file}: ${message}`);
    } else {
      console.error(`${file}: ${message}`);
      process.exitCode = 1;
    }
  }
  if (watch) await watchFolder(destination, watch);
}

function destinationOf(server: string, key?: string): Destination {
  if (!/^https?:\/\//i.test(server) || !URL.canParse(server)) {
    throw new OperatorError(
      'Give --server as an address, such as https://money.example.',
    );
  }
  const url = new URL(`${server.replace(/\/+$/, '')}/statements`);
  if (url.protocol === 'http:' && !isPrivateHost(url.hostname)) {
    throw new OperatorError(
      `${url.hostname} is a public host, so it needs https. Nothing was sent.`,
    );
  }
  if (!key || !/^\w+$/.test(key)) {
    throw new OperatorError(
      'Set UPLOAD_KEY to a key from Settings, Upload keys in the app.',
    );
  }
  return { url, key };
}
