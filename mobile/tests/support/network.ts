import { EventEmitter } from "node:events";

export const API_URL = "https://townmend.test";

const emitter = new EventEmitter().setMaxListeners(0);
let routes = {};
let requests = [];
let lastRequestId = 0;

/**
 * Replaces the mocked API, and returns the array that records its requests. Each key is a route
 * such as "GET /reports/:id". Its value is the response body, or a function from request to body.
 */
export function mockApi(newRoutes) {
  routes = newRoutes;
  requests = [];
  return requests;
}

function sendResponse(requestId, request, handler, responseType) {
  const body = typeof handler === "function" ? handler(request) : handler;
  const text = typeof body === "string" ? body : JSON.stringify(body ?? null);
  const data = responseType === "base64" ? Buffer.from(text).toString("base64") : text;
  const [sentBytes, totalBytes] = [1, 2];

  emitter.emit("didSendNetworkData", [requestId, sentBytes, totalBytes]);
  emitter.emit("didReceiveNetworkResponse", [requestId, handler ? 200 : 404, {}, request.url]);
  emitter.emit("didReceiveNetworkData", [requestId, data]);
  emitter.emit("didCompleteNetworkResponse", [requestId, "", false]);
}

/** A mock of RCTNetworking. axios, XMLHttpRequest and FormData above it are the real ones. */
export const nativeNetworking = {
  addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  },
  sendRequest(method, _name, url, headers, body, responseType, _incremental, _timeout, onCreated) {
    const requestId = ++lastRequestId;
    const path = new URL(url).pathname.replace(/[\da-f-]{36}/, ":id");
    const request = {
      route: `${method} ${path}`,
      url,
      headers,
      body: typeof body === "string" ? JSON.parse(body) : body?.getParts(),
    };
    requests.push(request);
    onCreated(requestId);
    // Looked up now, so that a request left over from one test never reaches the next one's routes.
    const handler = routes[request.route];
    setTimeout(() => sendResponse(requestId, request, handler, responseType));
  },
  abortRequest: jest.fn(),
};
