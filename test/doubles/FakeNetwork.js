import nodeAxios from 'axios/dist/node/axios.cjs';

// Under the React Native presets, 'axios' resolves to a build without Node's HTTP adapter.
const sendHttpRequest = nodeAxios.getAdapter('http');

/**
 * The network service, and an axios adapter that reaches the test server while online.
 * A route is a method and a path, such as 'POST /sync'.
 */
export class FakeNetwork {
  requests = [];
  /** The responses that the server has yet to deliver. */
  pendingResponses = new Set();
  #isOnline = true;
  #listeners = new Set();
  #handlersByRoute = new Map();

  subscribeToReconnect(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  setOnline(isOnline) {
    this.#isOnline = isOnline;
    if (isOnline) this.#listeners.forEach((listener) => listener());
  }

  httpAdapter = async (config) => {
    if (!this.#isOnline) return dropRequest();
    const route = `${config.method.toUpperCase()} ${config.url}`;
    this.requests.push({ route, data: config.data });
    const forwardRequest = () => this.#forwardRequest(config);
    const handleRequest = this.#handlersByRoute.get(route) ?? forwardRequest;
    return handleRequest({ config, forwardRequest });
  };

  /** `handleRequest({ config, forwardRequest })` answers `route` until `restoreRoute`. */
  interceptRoute(route, handleRequest) {
    this.#handlersByRoute.set(route, handleRequest);
  }

  restoreRoute(route) {
    this.#handlersByRoute.delete(route);
  }

  /** Returns the JSON bodies that were sent to `route` while online. */
  listRequestBodies(route) {
    return this.requests
      .filter((request) => request.route === route)
      .map(({ data }) => JSON.parse(data));
  }

  async #forwardRequest(config) {
    const response = sendHttpRequest({ ...config, proxy: false });
    this.pendingResponses.add(response);
    try {
      return await response;
    } finally {
      this.pendingResponses.delete(response);
    }
  }
}

// Handlers for interceptRoute.

export async function dropRequest() {
  throw new Error('Network Error');
}

export async function dropResponse({ forwardRequest }) {
  await forwardRequest();
  throw new Error('Network Error');
}

/** Settles only when the client aborts the request. */
export function stallRequest({ config }) {
  return new Promise((_, reject) => {
    config.signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

export function createErrorResponder(status, data) {
  return async () => {
    throw Object.assign(new Error(`HTTP ${status}`), { response: { status, data } });
  };
}
