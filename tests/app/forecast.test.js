import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '../../utils/math/duration';
import { launchApp } from '../support/app/launchApp';

let getForecast;

async function launchForecast(options) {
  const app = await launchApp(options);
  getForecast = jest.spyOn(app.services.forecastSource, 'get');
  await app.pressControl('Tonight');
  await app.pressControl(/^Cloud forecast/);
  return app;
}

/** Caches a forecast for London at 22:00, and restarts the app with `options`. */
async function relaunchWithCache(options) {
  const { textsByKey } = await launchForecast();
  screen.unmount();
  return launchForecast({ textsByKey, ...options });
}

/** Unlike `app.advanceTime`, emits no sensor events. */
const skipTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

test('a forecast with 7 clear hours from 22:00 names them', async () => {
  await launchForecast();
  expect(screen.getByText('Clear 22:00–05:00')).toBeOnTheScreen();
});

test('a cloudy forecast shows "Not worth it tonight"', async () => {
  await launchForecast({ scenario: { forecast: 'cloudy' } });
  expect(screen.getByText('Not worth it tonight')).toBeOnTheScreen();
});

test('the accessibility labels of the chart contain all 24 values', async () => {
  await launchForecast();
  const label = screen
    .getAllByLabelText(/% cloud/)
    .map(({ props }) => props['aria-label'])
    .join(' ');
  expect(label).toMatch(/^22:00, night: clear, 24% cloud\. .* 10:00, day: 100% cloud\./);
  expect(label.match(/% cloud/g)).toHaveLength(24);
});

test('pressing the credit opens the CC BY 4.0 URL', async () => {
  const app = await launchForecast();
  await app.pressControl(/Based on data from MET Norway/, 'link');
  expect(app.getOutputs('link')).toEqual(['https://creativecommons.org/licenses/by/4.0/']);
});

test('shows the loading state while the request is pending', async () => {
  await launchForecast({
    editServices: ({ forecastSource }) => (forecastSource.get = () => new Promise(() => {})),
  });
  expect(screen.getByText('Checking the clouds')).toBeOnTheScreen();
});

test('shows the forecast when storage is full', async () => {
  await launchForecast({ scenario: { storage: 'full' } });
  expect(screen.getByText('Worth it tonight')).toBeOnTheScreen();
});

describe('after a failed request', () => {
  test('no request follows while the screen stays open', async () => {
    await launchForecast({ scenario: { forecast: 'failing' } });
    await skipTime(HOUR_MS);
    expect(screen.getByText('No forecast available')).toBeOnTheScreen();
    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  test('Try again requests the forecast', async () => {
    const app = await launchForecast({ scenario: { forecast: 'failing' } });
    app.scenario.forecast = 'clear';
    await app.pressControl('Try again');
    expect(screen.getByText('Worth it tonight')).toBeOnTheScreen();
  });
});

describe('after status 429', () => {
  test('Try again is disabled', async () => {
    await launchForecast({ scenario: { forecast: 'refused' } });
    expect(screen.getByText(/Try again in 15 min/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });

  test('Try again makes a request after 16 min', async () => {
    const app = await launchForecast({ scenario: { forecast: 'refused' } });
    await skipTime(16 * MINUTE_MS);
    await app.pressControl('Try again');
    expect(getForecast).toHaveBeenCalledTimes(2);
  });
});

test('a ClockMismatchError shows a message that names the clock', async () => {
  await launchForecast({ scenario: { forecast: 'clockMismatch' } });
  expect(screen.getByText(/^Your phone’s clock looks wrong\./)).toBeOnTheScreen();
});

describe('the cache', () => {
  test('is used without a request after a restart 175 min later', async () => {
    await relaunchWithCache({ scenario: { timeUtc: '2027-01-08T00:55Z' } });
    expect(screen.getByText(/Updated 7 Jan 2027, 22:00/)).toBeOnTheScreen();
    expect(getForecast).not.toHaveBeenCalled();
  });

  test('that expires in the background is refreshed only in the foreground', async () => {
    const app = await launchForecast();
    await app.setAppState('background');
    await skipTime(4 * HOUR_MS);
    expect(getForecast).toHaveBeenCalledTimes(1);
    await app.setAppState('active');
    expect(getForecast).toHaveBeenCalledTimes(2);
  });

  test('is not shown 2° further north', async () => {
    await relaunchWithCache({ scenario: { lat: 53.5, forecast: 'failing' } });
    expect(screen.getByText('No forecast available')).toBeOnTheScreen();
  });

  test('that ends before sunrise shows "No verdict for tonight"', async () => {
    await relaunchWithCache({ scenario: { timeUtc: '2027-01-08T15:00Z', forecast: 'failing' } });
    expect(screen.getByText('No verdict for tonight')).toBeOnTheScreen();
  });

  test('is not shown in Highlights while sharing is off', async () => {
    const app = await relaunchWithCache({ settings: { cloudSharing: false } });
    await app.pressControl('Back');
    expect(screen.getByLabelText('Cloud forecast. Turned off')).toBeOnTheScreen();
  });
});
