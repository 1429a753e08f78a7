/**
 * Under jsdom, axios loads the XHR build that React Native also loads.
 *
 * @jest-environment jsdom
 */
import { fetchText } from './httpClient';
import { installFakeTimeouts, startRecordingServer } from '../tests/support/recordingServer';

const ONE_MEGABYTE = 1024 * 1024;

let server;

async function startServer(sendResponse) {
  server = await startRecordingServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', request.headers.origin);
    sendResponse(response);
  });
}

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  await server.close();
});

test.each([200, 203])('resolves to the unparsed body for status %d', async (status) => {
  await startServer((response) => response.writeHead(status).end('{"cloudPct":1}'));
  await expect(fetchText(server.url)).resolves.toBe('{"cloudPct":1}');
});

test('sends params and headers', async () => {
  await startServer((response) => response.end());
  await fetchText(server.url, { params: { lat: '51.5' }, headers: { Accept: 'text/plain' } });
  expect(server.requests).toMatchObject([{ url: '/?lat=51.5', headers: { accept: 'text/plain' } }]);
});

test('sets withCredentials to false; the React Native default is true', async () => {
  await startServer((response) => response.end());
  const setWithCredentials = jest.spyOn(XMLHttpRequest.prototype, 'withCredentials', 'set');
  await fetchText(server.url);
  expect(setWithCredentials.mock.calls).toEqual([[false]]);
});

test.each([204, 403, 429, 500])('rejects with status %d', async (status) => {
  await startServer((response) => response.writeHead(status).end());
  await expect(fetchText(server.url)).rejects.toMatchObject({ code: 'badStatus', status });
});

test('rejects without a status when the connection fails', async () => {
  await startServer((response) => response.destroy());
  // jsdom logs each network error.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await expect(fetchText(server.url)).rejects.toMatchObject({ code: 'network', status: null });
});

test('rejects with code timeout if the body is incomplete after 8 s', async () => {
  installFakeTimeouts();
  await startServer((response) => response.write('x', () => jest.advanceTimersByTime(8000)));
  await expect(fetchText(server.url)).rejects.toMatchObject({ code: 'timeout' });
});

test('accepts a response that completes after 7,999 ms', async () => {
  installFakeTimeouts();
  await startServer((response) => {
    jest.advanceTimersByTime(7999);
    response.end('complete');
  });
  await expect(fetchText(server.url)).resolves.toBe('complete');
});

test('accepts a body of 1 MB', async () => {
  await startServer((response) => response.end('x'.repeat(ONE_MEGABYTE)));
  await expect(fetchText(server.url)).resolves.toHaveLength(ONE_MEGABYTE);
});

test('aborts a body over 1 MB before it ends', async () => {
  await startServer((response) => response.write('x'.repeat(ONE_MEGABYTE + 1)));
  await expect(fetchText(server.url)).rejects.toMatchObject({ code: 'tooLarge' });
});
