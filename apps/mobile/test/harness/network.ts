import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { disk } from './phoneFiles';

declare const outside: Pick<typeof globalThis, 'fetch' | 'FormData' | 'Blob'>;

export const BUILT_IN_ADDRESS = 'http://127.0.0.1';

/** The phone's radio, and the server that its calls reach. */
export const network = {
  url: '',
  /** Other addresses that answer, each by a server on loopback. Nothing else is ever called. */
  others: new Map<string, string>(),
  isConnected: true,
  listeners: new Set<(state: { isConnected: boolean }) => void>(),
};

export const adapter: AxiosAdapter = async (config) => {
  let response;
  try {
    if (!network.isConnected) throw new Error('Airplane mode');
    const baseURL =
      config.baseURL === BUILT_IN_ADDRESS
        ? network.url
        : network.others.get(config.baseURL);
    if (!baseURL) throw new Error('No such host');
    const address = axios.getUri({ ...config, baseURL });
    const reply = await outside.fetch(address, {
      method: config.method?.toUpperCase(),
      ...contentOf(config),
    });
    response = {
      status: reply.status,
      statusText: reply.statusText,
      headers: Object.fromEntries(reply.headers),
      data: await reply.text(),
      config,
    };
  } catch (error) {
    throw new AxiosError(error.message, AxiosError.ERR_NETWORK, config);
  }
  if (response.status < 300) return response;
  throw new AxiosError('Refused', undefined, config, null, response);
};

/** A phone reads a form's files from their addresses, and adds the boundary to its type. */
function contentOf({ headers, data }) {
  if (!(data instanceof FormData)) {
    return { headers: headers.toJSON(true), body: data };
  }
  const { 'Content-Type': type, ...others } = headers.toJSON(true);
  if (type !== 'multipart/form-data') throw new Error(`A form as ${type}`);
  const body = new outside.FormData();
  for (const { fieldName, uri, name } of data.getParts()) {
    if (!disk.has(uri)) throw new Error(`No file at ${uri}`);
    body.append(fieldName, new outside.Blob([disk.get(uri)]), name);
  }
  return { headers: others, body };
}
