import { SECOND, type Endpoint, type EndpointInput, type EndpointResponse } from '@pgc/shared';
import axios, { isAxiosError } from 'axios';
import {
  errorFromAnswer,
  noAnswerError,
  serverAnswered,
  timeoutError,
  untrustedError,
} from './request-error';

export interface Api {
  call<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
    signal?: AbortSignal,
  ): Promise<EndpointResponse<E>>;
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

interface ApiOptions {
  token?: string;
  timeoutMs?: number;
  acceptLanguage?: string;
  onUnauthorized?: () => void;
}

function fillPath(path: string, params: RequestParts['params']): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));
}

/** How Android and iOS word it. A browser never says why a request failed. */
const CERTIFICATE_FAULT = /certificate|chain validation|trust anchor/i;

function explainSilence(cause: unknown) {
  if (!isAxiosError(cause)) return noAnswerError();
  if (cause.code === 'ETIMEDOUT') return timeoutError();
  // React Native puts the system's own error where the answer would be.
  const { responseText = '' } = (cause.request ?? {}) as { responseText?: string };
  return CERTIFICATE_FAULT.test(responseText) ? untrustedError() : noAnswerError();
}

/** Callers name an endpoint and never a URL, so the token can reach no other server. */
export function createApi(serverUrl: string, options: ApiOptions = {}): Api {
  const { token, timeoutMs = 20 * SECOND, acceptLanguage, onUnauthorized } = options;
  const http = axios.create({
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: timeoutMs,
    headers: { 'Accept-Language': acceptLanguage },
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  http.interceptors.request.use((request) => {
    if (token) request.headers.setAuthorization(`Bearer ${token}`);
    return request;
  });

  return {
    async call<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>, signal?: AbortSignal) {
      const { params, query, body } = (input ?? {}) as RequestParts;
      const answer = await http
        .request<unknown>({
          method: endpoint.method,
          url: fillPath(endpoint.path, params),
          params: query,
          data: body,
          // Left alone, axios labels an empty body as a form.
          headers: { 'Content-Type': body === undefined ? false : 'application/json' },
          signal,
        })
        .catch((cause: unknown) => {
          throw explainSilence(cause);
        });

      if (answer.status === (endpoint.status ?? (endpoint.response ? 200 : 204))) {
        const parsed = endpoint.response?.safeParse(answer.data);
        if (!parsed || parsed.success) return parsed?.data as EndpointResponse<E>;
      }
      const error = errorFromAnswer(answer.status, answer.data);
      if (!endpoint.public && serverAnswered(error, 401)) onUnauthorized?.();
      throw error;
    },
  };
}
