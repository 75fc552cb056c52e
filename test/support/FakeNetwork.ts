import { AxiosError } from 'axios';

/** One device's connection to a FakeServer. A route is a prefix such as "PUT /progress". */
export class FakeNetwork {
  isOnline = true;
  requests = [];
  listeners = new Set();
  interceptorsByRoute = new Map();

  constructor(server) {
    this.server = server;
  }

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  async refreshStatus() {}

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  listRequests(route) {
    return this.requests.filter((request) => request.route.startsWith(route));
  }

  stubResponses(route, response) {
    this.interceptorsByRoute.set(route, () => response);
  }

  /** The server handles each request at once, and the response arrives after `delayMs`. */
  delayResponses(route, delayMs) {
    this.interceptorsByRoute.set(route, (request) => {
      const response = this.forwardRequest(request);
      return new Promise((resolve, reject) => {
        setTimeout(() => resolve(response), delayMs);
        request.signal.addEventListener('abort', () => reject(new AxiosError('Aborted')));
      });
    });
  }

  /** The server handles each request, but the connection fails before the response arrives. */
  dropResponses(route) {
    this.interceptorsByRoute.set(route, (request) => {
      this.forwardRequest(request);
      throw new AxiosError('Network Error');
    });
  }

  clearFaults() {
    this.interceptorsByRoute.clear();
  }

  forwardRequest(request) {
    return JSON.parse(JSON.stringify(this.server.handleRequest(request)));
  }

  /** An axios adapter. */
  async sendRequest(config) {
    if (!this.isOnline) {
      throw new AxiosError('Network Error');
    }
    const method = config.method.toUpperCase();
    const body = config.data && JSON.parse(config.data);
    const request = { ...config, method, body, route: `${method} ${config.url}` };
    this.requests.push(request);
    const [, interceptRequest] =
      [...this.interceptorsByRoute].find(([route]) => request.route.startsWith(route)) ?? [];
    const result = await (interceptRequest?.(request) ?? this.forwardRequest(request));
    const response = { status: 200, headers: {}, config, ...result };
    request.responseStatus = response.status;
    return response;
  }
}
