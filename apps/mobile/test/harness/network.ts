import axios, { AxiosError, type AxiosAdapter } from 'axios';

declare const outside: { fetch: typeof fetch };

/** The phone's radio, and the server that its calls reach. */
export const network = {
  url: '',
  isConnected: true,
  listeners: new Set<(state: { isConnected: boolean }) => void>(),
};

export const adapter: AxiosAdapter = async (config) => {
  let response;
  try {
    if (!network.isConnected) throw new Error('Airplane mode');
    const address = axios.getUri({ ...config, baseURL: network.url });
    const reply = await outside.fetch(address, {
      method: config.method?.toUpperCase(),
      headers: config.headers.toJSON(true),
      body: config.data,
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
