import { createForecastLoader, getRequestStatus } from './forecastLoader';
import { MINUTE_MS } from '../math/duration';

const LONDON = { roundedLat: 51.5, roundedLon: -0.1 };
const OSLO = { roundedLat: 59.9, roundedLon: 10.8 };
const HOURS = [{ time: '1970-01-01T00:00:00Z', cloudPct: 5 }];

let timeMs;
let cache;
let refusedAt;
let getForecast;
let loader;

function createTestLoader() {
  return createForecastLoader({
    forecastSource: { get: getForecast },
    clock: { getTimeMs: () => timeMs },
    store: { updateValue: async (updater) => (cache = updater(cache)) },
    refusalStore: {
      getSnapshot: () => ({ value: refusedAt }),
      updateValue: async (updater) => (refusedAt = updater(refusedAt)),
    },
  });
}

beforeEach(() => {
  timeMs = 0;
  cache = null;
  refusedAt = null;
  getForecast = jest.fn().mockRejectedValue(new Error('Simulated network failure'));
  loader = createTestLoader();
});

test('stores only the rounded location with the hours', async () => {
  getForecast.mockResolvedValue(HOURS);
  await loader.requestForecast({ ...LONDON, lat: 51.5074, lon: -0.1278 });
  expect(cache).toEqual({ ...LONDON, fetchedAt: '1970-01-01T00:00:00.000Z', hours: HOURS });
});

test('makes one request for concurrent callers', async () => {
  await Promise.all([loader.requestForecastIfDue(LONDON), loader.requestForecastIfDue(LONDON)]);
  expect(getForecast).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 4, LONDON],
  [2, 5, LONDON],
  [2, 0, OSLO],
])(
  'makes %i requests in total if called %i min after a failure, for %j',
  async (expectedCount, minutes, area) => {
    await loader.requestForecastIfDue(LONDON);
    timeMs = minutes * MINUTE_MS;
    await loader.requestForecastIfDue(area);
    expect(getForecast).toHaveBeenCalledTimes(expectedCount);
  }
);

test('discards a late response for a previous area', async () => {
  let resolveLondon;
  getForecast.mockReturnValueOnce(new Promise((resolve) => (resolveLondon = resolve)));
  getForecast.mockResolvedValueOnce(HOURS);
  const londonRequest = loader.requestForecast(LONDON);
  await loader.requestForecast(OSLO);
  resolveLondon(HOURS);
  await londonRequest;
  expect(cache).toMatchObject(OSLO);
});

describe.each([403, 429])('after status %i', (status) => {
  beforeEach(async () => {
    getForecast.mockRejectedValue({ status });
    await loader.requestForecast(LONDON);
  });

  test.each([
    [14, LONDON, 1],
    [14, OSLO, 1],
    [15, LONDON, 2],
  ])(
    'a retry after %i min for %j makes %i requests in total',
    async (minutes, area, expectedCount) => {
      timeMs = minutes * MINUTE_MS;
      await loader.requestForecast(area);
      expect(getForecast).toHaveBeenCalledTimes(expectedCount);
    }
  );

  test.each([
    [14, 1],
    [15, 2],
  ])('a new loader after %i min makes %i requests in total', async (minutes, expectedCount) => {
    timeMs = minutes * MINUTE_MS;
    await createTestLoader().requestForecastIfDue(LONDON);
    expect(getForecast).toHaveBeenCalledTimes(expectedCount);
  });

  test('the status of a new loader after 14 min is refused', async () => {
    timeMs = 14 * MINUTE_MS;
    const newLoader = createTestLoader();
    await newLoader.requestForecastIfDue(LONDON);
    expect(getRequestStatus(newLoader.getRequest(), LONDON, timeMs)).toBe('refused');
  });

  test.each([
    [14, 'refused'],
    [15, 'failed'],
  ])('the status for another area after %i min is %s', (minutes, expectedStatus) => {
    expect(getRequestStatus(loader.getRequest(), OSLO, minutes * MINUTE_MS)).toBe(expectedStatus);
  });
});
