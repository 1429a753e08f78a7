import { act } from '@testing-library/react-native';

import { formatCannedGroup } from '../../dev/fakes/cannedOrbitalData';
import { createForecastSource } from '../../services/forecastSource';
import { createOrbitalDataSource } from '../../services/orbitalDataSource';
import { launchApp } from '../support/app/launchApp';
import { visitEveryScreen } from '../support/app/visitEveryScreen';
import { formatForecastResponse } from '../support/forecastResponse';
import { startRecordingServer } from '../support/recordingServer';

// Jest has no native XMLHttpRequest, so axios runs as its own Node build.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

/** React Native's network APIs. The Node build of axios uses none of them. */
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const usedGlobalNames = [];
let server;

function sendProviderResponse(request, response) {
  const group = /GROUP=(\w+)/.exec(request.url)?.[1];
  response.end(group ? formatCannedGroup(group) : formatForecastResponse('2027-01-07T22:00:00Z'));
}

beforeAll(async () => {
  server = await startRecordingServer(sendProviderResponse);
  for (const name of NETWORK_GLOBALS) {
    global[name] = function recordUse() {
      usedGlobalNames.push(name);
    };
  }

  const requestSpies = [];
  const app = await launchApp({
    scenario: { lat: 51.50735, lon: -0.12776 },
    editServices(services) {
      const config = {
        ...services.config,
        forecastUrl: `${server.url}/forecast`,
        orbitalDataUrl: `${server.url}/orbits`,
      };
      services.forecastSource = createForecastSource({ config, clock: services.clock });
      services.orbitalDataSource = createOrbitalDataSource(config);
      requestSpies.push(
        jest.spyOn(services.forecastSource, 'get'),
        jest.spyOn(services.orbitalDataSource, 'get')
      );
    },
  });
  await visitEveryScreen(app);
  await act(() =>
    Promise.allSettled(requestSpies.flatMap((spy) => spy.mock.results.map(({ value }) => value)))
  );
});

afterAll(() => server.close());

describe('using every screen', () => {
  test('makes 3 requests, of which only the forecast has (rounded) coordinates', () => {
    expect(server.requests.map(({ method, url }) => `${method} ${url}`).sort()).toEqual([
      'GET /forecast?lat=51.5&lon=-0.1',
      'GET /orbits?GROUP=stations&FORMAT=TLE',
      'GET /orbits?GROUP=visual&FORMAT=TLE',
    ]);
  });

  test('sends no identifying header', () => {
    const headerNames = new Set(server.requests.flatMap(({ headers }) => Object.keys(headers)));
    expect([...headerNames].sort()).toEqual([
      'accept',
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });

  test('calls none of NETWORK_GLOBALS', () => {
    expect(usedGlobalNames).toEqual([]);
  });
});
