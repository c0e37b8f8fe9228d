import {
  create,
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import { API_ADDRESS } from './address';
import { ApiError } from './apiError';
import { apiEvents } from './events';

const TIMEOUT_MS = 30_000;

/** Calls without a token. Every failure is an `ApiError`. */
export const http: AxiosInstance = create({
  baseURL: API_ADDRESS,
  timeout: TIMEOUT_MS,
});

/** The language of refusals that come before the server knows the member. */
export function setApiLanguage(language: string): void {
  http.defaults.headers.common['Accept-Language'] = language;
}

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
    throw failure;
  },
);
