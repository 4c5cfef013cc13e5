import { create as createAxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

/** `code` is the server's error code, or 'offline' or 'timeout' when no response arrived. */
class ApiError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns `sendRequest(method, url, axiosOptions)`, which resolves with the response body. */
export function createRequestSender({ apiUrl, httpAdapter, token, onUnauthorized }) {
  const axiosInstance = createAxiosInstance({
    baseURL: apiUrl,
    adapter: httpAdapter,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  return async function sendRequest(method, url, options) {
    // On Android, axios reports its own timeout as a network error, so a timer aborts instead.
    const abortController = new AbortController();
    const { signal } = abortController;
    const timeoutId = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const { data } = await axiosInstance.request({ ...options, method, url, signal });
      return data;
    } catch ({ response, message }) {
      if (!response) throw new ApiError(signal.aborted ? 'timeout' : 'offline', message);
      const error = new ApiError(response.data?.code, response.data?.message ?? message);
      if (response.status === 401) onUnauthorized?.(error);
      throw error;
    } finally {
      clearTimeout(timeoutId);
    }
  };
}
