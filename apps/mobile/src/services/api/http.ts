import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { ApiError } from './apiError';
import { apiEvents } from './events';
import { target } from './target';
import type { TokenSource } from './tokens';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Makes it a member's call, which carries a token and is retried once after a 401. */
    tokenSource?: TokenSource;
    sentToken?: string;
    /** Set on the retry, so that it asks for another. */
    refusedToken?: string;
  }
}

const TIMEOUT_MS = 30_000;

/** Every failure is an `ApiError`. */
export const http: AxiosInstance = create({ timeout: TIMEOUT_MS });

http.interceptors.request.use(async (config) => {
  config.baseURL = target.address;
  config.headers.set('Accept-Language', target.languages);
  if (config.tokenSource) {
    config.sentToken = await config.tokenSource(config.refusedToken);
    config.headers.set('Authorization', `Bearer ${config.sentToken}`);
  }
  return config;
});

http.interceptors.response.use(
  (response: AxiosResponse) => {
    // A Wi-Fi sign-in page answers 200 too, and has saved nothing.
    const isPage = /html/.test(String(response.headers['content-type']));
    apiEvents.reached.emit(!isPage);
    if (isPage) throw new ApiError(response.status);
    return response;
  },
  (error: unknown) => {
    if (!isAxiosError(error)) throw error;
    const status = error.response?.status ?? null;
    const failure = new ApiError(status, error.response?.data);
    // Only our own server words its refusals: anything else came from a proxy in between.
    apiEvents.reached.emit(failure.problem !== null);
    if (failure.problem?.code === 'premium_required') {
      apiEvents.premiumRequired.emit();
    }
    const { config } = error;
    if (status === 401 && config?.sentToken && !config.refusedToken) {
      return http.request({ ...config, refusedToken: config.sentToken });
    }
    throw failure;
  },
);
