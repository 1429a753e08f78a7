import { screen } from '@testing-library/react-native';

import { positions } from '../fixtures/satellite-passes.json';
import { launchApp } from '../support/app/launchApp';
import { fetchOrbitsAt } from '../support/app/satellites';
import { measureOffCenterDeg } from '../support/skyReference';

/** The station over London, in Earth's shadow. */
const [SHADOWED_POSITION] = positions;

describe('refresh', () => {
  test.each([
    { timeUtc: '2027-01-08T21:00Z', expectedGroups: [] },
    { timeUtc: '2027-01-08T23:00Z', expectedGroups: ['stations', 'visual'] },
  ])(
    'after a fetch at 22:00, a start at $timeUtc requests $expectedGroups',
    async ({ timeUtc, expectedGroups }) => {
      const app = await launchApp({
        textsByKey: await fetchOrbitsAt('2027-01-07T22:00Z'),
        scenario: { timeUtc },
        editServices: ({ orbitalDataSource }) => jest.spyOn(orbitalDataSource, 'get'),
      });
      expect(app.services.orbitalDataSource.get.mock.calls.flat()).toEqual(expectedGroups);
    }
  );

  test('an HTML response leaves the stored orbits unchanged', async () => {
    const textsByKey = await fetchOrbitsAt('2027-01-02T12:00Z');
    const expectedElements = JSON.parse(textsByKey['upyonder:orbitalData']).value.elements;
    const app = await launchApp({
      textsByKey,
      scenario: { timeUtc: '2027-01-22T12:00Z' },
      editServices: ({ orbitalDataSource }) =>
        jest.spyOn(orbitalDataSource, 'get').mockResolvedValue('<html>Sign in</html>'),
    });
    expect(app.readStoredValue('orbitalData').elements).toEqual(expectedElements);
  });

  test('a failure is not retried in a loop, even when storage is full', async () => {
    const app = await launchApp({
      scenario: { orbitalData: 'failing', storage: 'full' },
      editServices: ({ orbitalDataSource }) => jest.spyOn(orbitalDataSource, 'get'),
    });
    await app.advanceTime(3000);
    expect(app.services.orbitalDataSource.get).toHaveBeenCalledTimes(2);
  });
});

describe('the station', () => {
  /** `launchApp` and `aimAt` together advance the clock by 1 s. */
  const shadowScenario = {
    timeUtc: new Date(Date.parse(SHADOWED_POSITION.timeUtc) - 1000).toISOString(),
  };

  async function launchAimedAtStation(settings) {
    const app = await launchApp({ scenario: shadowScenario, settings });
    await app.aimAt(SHADOWED_POSITION);
    return app;
  }

  test('is labelled within 3° of its reference position', async () => {
    const app = await launchAimedAtStation();
    expect(measureOffCenterDeg(app.findDrawnText('Space Station'))).toBeLessThan(3);
  });

  test('has a note in Earth’s shadow', async () => {
    const app = await launchAimedAtStation();
    expect(app.findDrawnText('in Earth’s shadow')).toBeDefined();
  });

  test('is not drawn with showSatellites=false', async () => {
    const app = await launchAimedAtStation({ showSatellites: false });
    expect(app.findDrawnText('Space Station')).toBeUndefined();
  });

  test('moves by even steps across scene updates', async () => {
    const app = await launchApp({ scenario: shadowScenario });
    await app.aimAt(SHADOWED_POSITION, 1000);
    const stepsPt = [];
    for (let stepIndex = 0; stepIndex < 12; stepIndex++) {
      const startY = app.findDrawnText('Space Station').y;
      await app.advanceTime(200);
      stepsPt.push(startY - app.findDrawnText('Space Station').y);
    }
    expect(Math.min(...stepsPt)).toBeGreaterThan(0.8 * Math.max(...stepsPt));
  });

  test.each(['Next visible pass', '4 days old'])('has "%s" in its details', async (expected) => {
    const app = await launchAimedAtStation();
    await app.tapLabel('Space Station');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('shows the connection message if no orbits were ever fetched', async () => {
    const app = await launchApp({ scenario: { orbitalData: 'failing' } });
    await app.pickTarget('Space Station');
    expect(screen.getByText('Connect once to load satellite data')).toBeOnTheScreen();
  });
});
