import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { pipeline } from 'node:stream';

function ignoreResult() {}

/** A loopback proxy between the phone and the API at `apiUrl`, through which a test injects network faults. */
export async function startNetwork(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const connections = new Set();
  const reconnectListeners = new Set();
  const requests = [];
  let interceptors = [];
  let isOffline = false;

  /** Resolves to the API's response. */
  function forwardRequest(request) {
    return new Promise((resolve) => {
      const { method, url: path, headers } = request;
      pipeline(request, http.request({ hostname, port, method, path, headers, agent: false }, resolve), ignoreResult);
    });
  }

  async function relayRequest(request, response) {
    const apiResponse = await forwardRequest(request);
    pipeline(apiResponse, response.writeHead(apiResponse.statusCode, apiResponse.headers), ignoreResult);
  }

  const proxy = http.createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    const handleRequest =
      interceptors.findLast(({ pattern }) => pattern.test(requestLine))?.handleRequest ?? relayRequest;
    handleRequest(request, response);
  });
  proxy.on('connection', (connection) => {
    if (isOffline) connection.destroy();
    connections.add(connection);
  });
  proxy.on('upgrade', (request, connection) => {
    const apiConnection = net.connect(port, hostname);
    const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    apiConnection.write(`GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`);
    pipeline(connection, apiConnection, connection, ignoreResult);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    connections.forEach((connection) => connection.destroy());
    connections.clear();
  }

  /** `pattern` is matched against "METHOD /path". */
  function interceptRequests(pattern, handleRequest) {
    interceptors.push({ pattern, handleRequest });
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    /** "METHOD /path" of every request so far. */
    requests,
    connectivity: {
      addReconnectListener(listener) {
        reconnectListeners.add(listener);
        return () => reconnectListeners.delete(listener);
      },
    },
    interceptRequests,
    relayRequest,
    goOffline() {
      isOffline = true;
      dropConnections();
    },
    /** Also removes every interceptor. */
    goOnline() {
      isOffline = false;
      interceptors = [];
      reconnectListeners.forEach((listener) => listener());
    },
    /** A string `body` is sent as HTML, and any other as JSON. The API receives nothing. */
    replaceResponses(pattern, status, body) {
      const isHtml = typeof body === 'string';
      interceptRequests(pattern, (_request, response) => {
        response.writeHead(status, { 'content-type': isHtml ? 'text/html' : 'application/json' });
        response.end(isHtml ? body : JSON.stringify(body));
      });
    },
    /** The API handles the requests, and the phone gets no response. */
    dropResponses(pattern) {
      interceptRequests(pattern, async (request, response) => {
        (await forwardRequest(request)).resume();
        response.destroy();
      });
    },
    close() {
      dropConnections();
      proxy.close();
    },
  };
}
