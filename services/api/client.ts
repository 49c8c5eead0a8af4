import {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios';

import type { DeviceMonitor } from '@/services/DeviceMonitor';

import { ApiError, type ApiErrorKind } from './errors';
import { findResponseError } from './responses';

const REQUEST_TIMEOUT_MS = 15_000;

type RequestOptions = Pick<AxiosRequestConfig, 'timeout'>;

export interface ApiCredentials {
  token: string;
  /** Cancels every request when the session ends. */
  signal?: AbortSignal;
  onUnauthorized?: () => void;
}

function getFailureKind(error: unknown): ApiErrorKind {
  if (isCancel(error)) {
    return 'cancelled';
  }
  return isAxiosError(error) && error.code === AxiosError.ECONNABORTED ? 'timeout' : 'connection';
}

/** Calls the API as one session, or anonymously. Every failure is an `ApiError`. */
export class ApiClient {
  /** For requests that bypass axios, such as images and uploads. */
  readonly headers: Record<string, string>;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly monitor: DeviceMonitor,
    private readonly credentials?: ApiCredentials,
  ) {
    this.headers = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
  }

  getUrl(path: string, params?: object): string {
    return this.httpClient.getUri({ url: path, params });
  }

  async get<Body>(path: string, params?: object): Promise<Body> {
    return (await this.sendRequest<Body>({ method: 'get', url: path, params })).data;
  }

  async post<Body = void>(path: string, data?: object, options?: RequestOptions): Promise<Body> {
    return (await this.sendRequest<Body>({ method: 'post', url: path, data, ...options })).data;
  }

  async patch<Body>(path: string, data: object): Promise<Body> {
    return (await this.sendRequest<Body>({ method: 'patch', url: path, data })).data;
  }

  async put<Body = void>(path: string, data: object): Promise<Body> {
    return (await this.sendRequest<Body>({ method: 'put', url: path, data })).data;
  }

  async delete(path: string): Promise<void> {
    await this.sendRequest({ method: 'delete', url: path });
  }

  async sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const response = await this.httpClient
      .request<Body>({
        timeout: REQUEST_TIMEOUT_MS,
        signal: this.credentials?.signal,
        validateStatus: null,
        ...config,
        headers: { ...config.headers, ...this.headers },
      })
      .catch((error) => this.throwError(new ApiError(getFailureKind(error))));
    this.checkResponse(response.status, response.data);
    return response;
  }

  /** Throws unless the response is a success from the API. */
  checkResponse(status: number, body: unknown): void {
    const error = findResponseError(status, body);
    if (error) {
      this.throwError(error);
    }
    this.monitor.recordResponse();
  }

  /** Updates the network and session state from `error`, then throws it. */
  throwError(error: ApiError): never {
    if (error.status === 401) {
      this.credentials?.onUnauthorized?.();
    }
    if (error.kind === 'http') {
      this.monitor.recordResponse();
    } else if (error.kind !== 'cancelled') {
      this.monitor.recordConnectionFailure();
    }
    throw error;
  }
}
