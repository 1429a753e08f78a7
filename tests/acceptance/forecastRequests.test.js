// The whole app with the real forecast adapter, against a recording server on loopback.
import { act, screen } from '@testing-library/react-native';

import { createForecastSource } from '../../services/forecastSource';
import { launchApp } from '../support/app/launchApp';
import { formatForecastResponse } from '../support/forecastResponse';
import { startRecordingServer } from '../support/recordingServer';

// Jest has no native XMLHttpRequest, so axios is replaced by its Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const START_UTC = '2027-01-07T18:00:00Z';
const RESPONSE_BODY = formatForecastResponse(START_UTC);

let server;
let sendResponse;
let getForecast;

beforeEach(async () => {
  sendResponse = (response) => response.end(RESPONSE_BODY);
  server = await startRecordingServer((request, response) => sendResponse(response));
});

afterEach(() => server.close());

function launchWithServer({ forecastContact = '', ...options } = {}) {
  return launchApp({
    ...options,
    editServices(services) {
      const config = { ...services.config, forecastUrl: `${server.url}/compact`, forecastContact };
      services.forecastSource = createForecastSource({ config, clock: services.clock });
      getForecast = jest.spyOn(services.forecastSource, 'get');
    },
  });
}

async function waitForResponses(app) {
  await act(() => Promise.allSettled(getForecast.mock.results.map(({ value }) => value)));
  await app.advanceTime(100);
}

async function openForecast(app) {
  await app.pressControl('Tonight');
  await app.pressControl(/^Cloud forecast/);
}

async function launchForecast(options) {
  const app = await launchWithServer(options);
  await openForecast(app);
  await waitForResponses(app);
  return app;
}

describe('acceptance check 8', () => {
  test('with cloudSharing off, the screen shows "Cloud forecast is off"', async () => {
    await launchForecast({ settings: { cloudSharing: false } });
    expect(screen.getByText('Cloud forecast is off')).toBeOnTheScreen();
  });

  test('with cloudSharing off, no request is made', async () => {
    await launchForecast({ settings: { cloudSharing: false } });
    expect(server.requests).toEqual([]);
  });

  test('turning sharing on through the Settings link makes the first request', async () => {
    const app = await launchForecast({ settings: { cloudSharing: false } });
    await app.pressControl('Open Settings');
    await app.pressControl(/^Cloud forecast/, 'switch');
    await waitForResponses(app);
    expect(server.requests).toHaveLength(1);
  });

  test('no request is made before first run ends', async () => {
    const app = await launchWithServer({ scenario: { skipFirstRun: false } });
    await app.pressControl('Continue');
    await app.pressControl('Continue');
    await waitForResponses(app);
    expect(screen.getByRole('switch', { name: /^Cloud forecast/ })).toBeChecked();
    expect(server.requests).toEqual([]);
  });
});

describe('acceptance check 9', () => {
  test.each([
    [51.5074, -0.1278, 'lat=51.5&lon=-0.1'],
    [51.300000000000004, -0.04, 'lat=51.3&lon=0.0'],
    [-33.98, 151.01, 'lat=-34.0&lon=151.0'],
  ])('the only request from %d, %d has the query %s', async (lat, lon, expectedQuery) => {
    await launchForecast({ scenario: { lat, lon } });
    expect(server.requests.map(({ url }) => url)).toEqual([`/compact?${expectedQuery}`]);
    expect(screen.getByText('Worth it tonight')).toBeOnTheScreen();
  });

  test('the request has no identifying header', async () => {
    await launchForecast();
    const headerNames = Object.keys(server.requests[0].headers).sort();
    expect(headerNames).toEqual(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']);
  });

  test.each([
    ['', /^Upyonder\/\d+\.\d+\.\d+$/],
    ['sky@example.org', /^Upyonder\/\d+\.\d+\.\d+ sky@example\.org$/],
  ])('with forecastContact=%p the User-Agent matches %p', async (forecastContact, expected) => {
    await launchForecast({ forecastContact });
    expect(server.requests[0].headers['user-agent']).toMatch(expected);
  });
});

describe('the cached forecast stays in use', () => {
  // httpClient.node.test.js and parseForecast.test.js cover the other causes of each failure type.
  test.each([
    ['a timeout', () => jest.advanceTimersByTime(8000)],
    ['status 429', (response) => response.writeHead(429).end(RESPONSE_BODY)],
    ['an HTML body', (response) => response.end('<html><body>Sign in</body></html>')],
  ])('after %s', async (_, sendFailure) => {
    const earlierApp = await launchForecast({ scenario: { timeUtc: START_UTC } });
    const expectedCache = earlierApp.readStoredValue('forecastCache');
    screen.unmount();

    sendResponse = sendFailure;
    const app = await launchForecast({ textsByKey: earlierApp.textsByKey });
    expect(server.requests).toHaveLength(2);
    expect(app.readStoredValue('forecastCache')).toEqual(expectedCache);
    expect(
      screen.getByText('Couldn’t update. This forecast is from 7 Jan 2027, 18:00.')
    ).toBeOnTheScreen();
  });
});
