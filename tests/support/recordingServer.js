import { once } from 'node:events';
import http from 'node:http';

/**
 * Starts a loopback HTTP server that answers with `handleRequest(request, response)`. Resolves to
 * `{ url, requests, close }`, where `requests` records each `{ method, url, headers }`.
 */
export async function startRecordingServer(handleRequest) {
  const requests = [];
  const server = http.createServer((request, response) => {
    requests.push({ method: request.method, url: request.url, headers: request.headers });
    handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Fakes only `setTimeout`, so that a test can expire a request's timeout while sockets work. */
export function installFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date'] });
}
