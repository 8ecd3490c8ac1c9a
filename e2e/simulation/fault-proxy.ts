import { once } from "node:events";
import { createServer, request as createRequest } from "node:http";
import { buffer } from "node:stream/consumers";

export const NETWORK_FAULTS = [
  "request dropped",
  "response dropped",
  "request timeout",
  "response timeout",
  "status 503",
  "status 429",
  "session revoked",
  "captive portal",
  "device offline",
];

async function forwardRequest(serverOrigin, { url, method, headers }, body) {
  const request = createRequest(serverOrigin + url, { method, headers }).end(body);
  const [response] = await once(request, "response");
  return { status: response.statusCode, headers: response.headers, body: await buffer(response) };
}

function sendError(response, status, code, headers) {
  response.writeHead(status, { "content-type": "application/json", ...headers });
  response.end(JSON.stringify({ code, message: code }));
}

/**
 * Starts a loopback proxy for `serverOrigin`. `chooseFault` returns one of NETWORK_FAULTS for each
 * request, or undefined to forward it unchanged. `phone` receives the client-side faults.
 */
export async function startFaultProxy(serverOrigin, chooseFault, phone) {
  const proxy = createServer(async (request, response) => {
    const requestBody = await buffer(request);
    const fault = chooseFault();

    if (fault === "request dropped") return response.destroy();
    if (fault === "request timeout") return phone.timeOutRequest();
    if (fault === "status 503") return sendError(response, 503, "unavailable");
    if (fault === "status 429")
      return sendError(response, 429, "rate_limited", { "retry-after": "90" });
    if (fault === "captive portal") return response.end("<h1>Sign in to this Wi-Fi network</h1>");
    if (fault === "session revoked") await phone.revokeSession();

    const { status, headers, body } = await forwardRequest(serverOrigin, request, requestBody);
    if (fault === "response dropped") return response.destroy();
    if (fault === "response timeout") return phone.timeOutRequest();
    if (fault === "device offline") return phone.disconnectNetwork();
    response.writeHead(status, headers).end(body);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  return {
    origin: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
