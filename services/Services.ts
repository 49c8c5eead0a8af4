import type { AxiosInstance } from 'axios';

/** Everything the app needs from the device. An entry point or a test passes it to `App`. */
export interface Services {
  /** Has the API's base URL, and no credentials. */
  httpClient: AxiosInstance;
  /** Returns a random UUID. */
  createId: () => string;
}
