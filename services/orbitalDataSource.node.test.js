import { createOrbitalDataSource } from './orbitalDataSource';
import { formatCannedGroup } from '../dev/fakes/cannedOrbitalData';
import { CANNED_ORBITAL_ELEMENTS } from '../tests/support/cannedOrbitalElements';
import { installFakeTimeouts, startRecordingServer } from '../tests/support/recordingServer';
import { refreshOrbitalData } from '../utils/satellites/orbitalData';
import { ORBITAL_DATA_STORE } from '../utils/storage/orbitalData';

const NOW_MS = Date.parse('2027-01-22T12:00Z');
const EMPTY_ORBITAL_DATA = ORBITAL_DATA_STORE.defaultValue;
const STORED_DATA = { ...EMPTY_ORBITAL_DATA, elements: CANNED_ORBITAL_ELEMENTS };
const TLE_TEXT = formatCannedGroup('stations');

let server;

async function refreshFromServer(sendResponse) {
  server = await startRecordingServer((request, response) => sendResponse(response));
  const orbitalDataSource = createOrbitalDataSource({ orbitalDataUrl: `${server.url}/gp.php` });
  return refreshOrbitalData(
    STORED_DATA,
    { orbitalDataSource, logger: { logError: jest.fn() } },
    NOW_MS
  );
}

beforeEach(installFakeTimeouts);

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
});

test('replaces the stored elements with the 4 records served for each group', async () => {
  const { elements } = await refreshFromServer((response) => response.end(TLE_TEXT));
  expect(elements.map(({ fetchedAt }) => fetchedAt)).toEqual(
    Array(8).fill('2027-01-22T12:00:00.000Z')
  );
});

test('sends only the group and the format as parameters', async () => {
  await refreshFromServer((response) => response.end(TLE_TEXT));
  expect(server.requests.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
    'GET /gp.php?GROUP=stations&FORMAT=TLE',
    'GET /gp.php?GROUP=visual&FORMAT=TLE',
  ]);
});

test('sends no identifying header', async () => {
  await refreshFromServer((response) => response.end(TLE_TEXT));
  const headerNames = Object.keys(server.requests[0].headers).sort();
  expect(headerNames).toEqual(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']);
});

describe.each([
  ['slow', 'unreachable', () => jest.advanceTimersByTime(8000)],
  ['reset', 'unreachable', (response) => response.destroy()],
  ['403', 'refused', (response) => response.writeHead(403).end(TLE_TEXT)],
  ['disconnected', 'refused', (response) => response.write(TLE_TEXT, () => response.destroy())],
  ['truncated 200', 'refused', (response) => response.end(TLE_TEXT.slice(0, -30))],
  ['1.3 MB', 'refused', (response) => response.end(TLE_TEXT.repeat(2000))],
  ['plain-text error', 'refused', (response) => response.end('No GP data found')],
  ['web page', 'refused', (response) => response.end('<html><body>Sign in</body></html>')],
])('a %s response', (_description, expectedOutcome, sendResponse) => {
  test('does not modify the stored elements', async () => {
    const { elements } = await refreshFromServer(sendResponse);
    expect(elements).toBe(CANNED_ORBITAL_ELEMENTS);
  });

  test(`is recorded as ${expectedOutcome}`, async () => {
    const { lastRequests } = await refreshFromServer(sendResponse);
    expect(lastRequests.stations).toEqual({ timeMs: NOW_MS, outcome: expectedOutcome });
  });
});
