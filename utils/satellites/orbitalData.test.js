import * as v from 'valibot';

import { getOrbitalDataStatus, isOrbitalRefreshDue, refreshOrbitalData } from './orbitalData';
import { formatCannedGroup } from '../../dev/fakes/cannedOrbitalData';
import {
  createCannedOrbitalDataSource,
  createFailingOrbitalDataSource,
} from '../../dev/fakes/orbitalDataSource';
import { CANNED_ORBITAL_ELEMENTS, ISS_ELEMENT } from '../../tests/support/cannedOrbitalElements';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../math/duration';
import { ORBITAL_DATA_STORE } from '../storage/orbitalData';

const NOW_MS = Date.parse('2027-01-07T22:00Z');
const EMPTY_ORBITAL_DATA = ORBITAL_DATA_STORE.defaultValue;
const STORED_DATA = { ...EMPTY_ORBITAL_DATA, elements: CANNED_ORBITAL_ELEMENTS };
const cannedSource = createCannedOrbitalDataSource();

function refreshFromSource(orbitalData, orbitalDataSource, timeMs) {
  const services = { orbitalDataSource, logger: { logError: jest.fn() } };
  return refreshOrbitalData(orbitalData, services, timeMs);
}

describe('refreshOrbitalData', () => {
  test('loads both groups into EMPTY_ORBITAL_DATA', async () => {
    const { elements } = await refreshFromSource(EMPTY_ORBITAL_DATA, cannedSource, NOW_MS);
    expect(elements.filter(({ noradId }) => noradId === 25544)).toMatchObject([
      { group: 'stations', fetchedAt: '2027-01-07T22:00:00.000Z' },
      { group: 'visual', fetchedAt: '2027-01-07T22:00:00.000Z' },
    ]);
  });

  test('returns a value whose JSON passes ORBITAL_DATA_STORE.schema', async () => {
    const orbitalData = await refreshFromSource(EMPTY_ORBITAL_DATA, cannedSource, NOW_MS);
    expect(v.parse(ORBITAL_DATA_STORE.schema, JSON.parse(JSON.stringify(orbitalData)))).toEqual(
      orbitalData
    );
  });

  test.each(['A0057', '100057'])(
    'loads the other records when the last catalogue number is %s',
    async (catalogNumber) => {
      const lastRecord = ['NEW', ISS_ELEMENT.line1, ISS_ELEMENT.line2, ''].join('\r\n');
      const text = formatCannedGroup('stations') + lastRecord.replaceAll('25544', catalogNumber);
      const { elements } = await refreshFromSource(
        EMPTY_ORBITAL_DATA,
        { get: async () => text },
        NOW_MS
      );
      const stationElements = elements.filter(({ group }) => group === 'stations');
      expect(stationElements.map(({ noradId }) => noradId)).toEqual([25544, 48274, 49044, 66515]);
    }
  );

  test('makes no request within 24 h of a success', async () => {
    const orbitalData = await refreshFromSource(STORED_DATA, cannedSource, NOW_MS);
    const get = jest.fn();
    expect(await refreshFromSource(orbitalData, { get }, NOW_MS + 23 * HOUR_MS)).toBe(orbitalData);
    expect(get).not.toHaveBeenCalled();
  });

  describe('when only the visual group fails', () => {
    const source = { get: async (group) => (group === 'visual' ? '' : formatCannedGroup(group)) };

    test('replaces the elements of the stations group only', async () => {
      const { elements } = await refreshFromSource(STORED_DATA, source, NOW_MS);
      expect(elements.filter(({ noradId }) => noradId === 25544)).toMatchObject([
        { group: 'visual', fetchedAt: '2027-01-03T00:00:00.000Z' },
        { group: 'stations', fetchedAt: '2027-01-07T22:00:00.000Z' },
      ]);
    });

    test('retries the visual group only', async () => {
      const orbitalData = await refreshFromSource(STORED_DATA, source, NOW_MS);
      const get = jest.fn(cannedSource.get);
      await refreshFromSource(orbitalData, { get }, NOW_MS + 2 * HOUR_MS);
      expect(get.mock.calls).toEqual([['visual']]);
    });
  });
});

describe('isOrbitalRefreshDue', () => {
  test.each([
    ['24 h after a success', cannedSource, DAY_MS],
    ['2 h after status 403', { get: () => Promise.reject({ status: 403 }) }, 2 * HOUR_MS],
    ['2 h after an error sent as text', { get: async () => 'No GP data found' }, 2 * HOUR_MS],
    ['5 min after a network failure', createFailingOrbitalDataSource(), 5 * MINUTE_MS],
  ])('becomes true %s', async (_description, source, intervalMs) => {
    const orbitalData = await refreshFromSource(STORED_DATA, source, NOW_MS);
    expect(isOrbitalRefreshDue(orbitalData, NOW_MS + intervalMs - 1)).toBe(false);
    expect(isOrbitalRefreshDue(orbitalData, NOW_MS + intervalMs)).toBe(true);
  });

  test.each(['2001-01-01', '2040-01-01'])(
    'is true after a refresh at the wrong clock date %s',
    async (date) => {
      const orbitalData = await refreshFromSource(STORED_DATA, cannedSource, Date.parse(date));
      expect(isOrbitalRefreshDue(orbitalData, NOW_MS)).toBe(true);
    }
  );
});

describe('getOrbitalDataStatus', () => {
  const epochMs = Date.parse(ISS_ELEMENT.epoch);

  test('is missing without elements', () => {
    expect(getOrbitalDataStatus([], NOW_MS)).toBe('missing');
  });

  test.each([
    ['current', 14],
    ['outOfDate', 14.001],
    ['outOfDate', -20],
  ])('is %s at %d days from the epoch', (expectedStatus, ageDays) => {
    expect(getOrbitalDataStatus([ISS_ELEMENT], epochMs + ageDays * DAY_MS)).toBe(expectedStatus);
  });

  test.each([
    ['clockMismatch', 0],
    ['clockMismatch', 23],
    ['outOfDate', 24],
  ])('is %s %d h after a fetch with the clock 5 weeks fast', async (expectedStatus, ageHours) => {
    const fetchTimeMs = NOW_MS + 35 * DAY_MS;
    const { elements } = await refreshFromSource(STORED_DATA, cannedSource, fetchTimeMs);
    expect(getOrbitalDataStatus(elements, fetchTimeMs + ageHours * HOUR_MS)).toBe(expectedStatus);
  });

  test('is clockMismatch after a fetch with the clock 5 weeks slow', async () => {
    const fetchTimeMs = NOW_MS - 35 * DAY_MS;
    const { elements } = await refreshFromSource(STORED_DATA, cannedSource, fetchTimeMs);
    expect(getOrbitalDataStatus(elements, fetchTimeMs)).toBe('clockMismatch');
  });

  test('is current although one element set has expired', () => {
    const expiredElement = { ...ISS_ELEMENT, epoch: '2026-01-01T00:00:00.000Z' };
    expect(getOrbitalDataStatus([expiredElement, ISS_ELEMENT], NOW_MS)).toBe('current');
  });
});
