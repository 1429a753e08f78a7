import { screen } from '@testing-library/react-native';

import { isSuccessShown, JUPITER } from '../support/app/guidance';
import { launchApp } from '../support/app/launchApp';

/** More than 14 days after the epoch of the canned orbital data. */
const OUT_OF_DATE_SCENARIO = { timeUtc: '2027-02-07T22:00Z' };

const ENVISAT_FIND = { objectId: 'satellite-27386', name: 'Envisat' };

/** Returns the stored text of one Find for each `{ objectId, name }`. `name` is optional. */
function encodeFinds(partialFinds) {
  const value = partialFinds.map((fields, index) => ({
    id: String(index),
    ...fields,
    foundAt: '2026-12-01T20:00:00.000Z',
  }));
  return JSON.stringify({ version: 1, value });
}

const TWO_FINDS_TEXT = encodeFinds([{ objectId: 'mars' }, { objectId: 'jupiter' }]);

async function openFinds(app) {
  await app.pressControl('More');
  await app.pressControl(/^Finds/);
}

async function launchAtFinds(storedText, scenario) {
  const textsByKey = { 'upyonder:finds': storedText };
  const app = await launchApp({ scenario, settings: {}, textsByKey });
  await openFinds(app);
  return app;
}

function listStoredObjectIds(app) {
  return app.readStoredValue('finds').map(({ objectId }) => objectId);
}

describe('the list', () => {
  test('shows the empty state for no Finds', async () => {
    await launchAtFinds(encodeFinds([]));
    expect(screen.getByText('No finds yet')).toBeOnTheScreen();
  });

  test('renders only the newest rows of 10,000 Finds', async () => {
    await launchAtFinds(
      encodeFinds([...Array(9999).fill({ objectId: 'm45' }), { objectId: 'm31' }])
    );
    const rows = screen.getAllByLabelText(/\. 1 Dec 2026/);
    expect(screen.getByText('10,000 finds')).toBeOnTheScreen();
    expect(rows[0]).toHaveAccessibleName(/^Andromeda Galaxy/);
    expect(rows.length).toBeLessThan(300);
  });

  test('shows the intact Find of a truncated value under a warning', async () => {
    await launchAtFinds(TWO_FINDS_TEXT.slice(0, -20));
    expect(screen.getByText('1 find')).toBeOnTheScreen();
    expect(screen.getByText(/was damaged/)).toBeOnTheScreen();
  });

  test('shows an error instead of the empty state after a failed read', async () => {
    const app = await launchApp({
      editServices({ storage }) {
        const { getItem } = storage;
        storage.getItem = (key) =>
          key === 'upyonder:finds' ? Promise.reject(new Error('Injected failure')) : getItem(key);
      },
    });
    await openFinds(app);
    expect(screen.getByText('Couldn’t open your finds')).toBeOnTheScreen();
  });
});

test('pressing the row of Jupiter starts a run to Jupiter', async () => {
  const app = await launchAtFinds(TWO_FINDS_TEXT);
  await app.pressControl(/^Jupiter\./);
  await app.aimAt(JUPITER, 1600);
  expect(isSuccessShown()).toBe(true);
});

describe('with out-of-date orbital data', () => {
  test('Finds of Tiangong and Hubble without a stored name show the catalogue name', async () => {
    const text = encodeFinds([{ objectId: 'satellite-48274' }, { objectId: 'satellite-20580' }]);
    await launchAtFinds(text, OUT_OF_DATE_SCENARIO);
    expect(screen.getByText(/^Tiangong/)).toBeOnTheScreen();
    expect(screen.getByText(/^Hubble/)).toBeOnTheScreen();
  });

  test('pressing the row with the stored name Envisat reports the missing data', async () => {
    const app = await launchAtFinds(encodeFinds([ENVISAT_FIND]), OUT_OF_DATE_SCENARIO);
    await app.pressControl(/^Envisat\./);
    expect(screen.getByText(/no current data for this satellite/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('Cancel keeps the Find', async () => {
    const app = await launchAtFinds(TWO_FINDS_TEXT);
    await app.pressControl(/^Delete Mars/);
    await app.pressControl('Cancel');
    expect(listStoredObjectIds(app)).toEqual(['mars', 'jupiter']);
  });

  test('Delete removes only the selected Find', async () => {
    const app = await launchAtFinds(TWO_FINDS_TEXT);
    await app.pressControl(/^Delete Mars/);
    await app.pressControl('Delete');
    expect(listStoredObjectIds(app)).toEqual(['jupiter']);
  });
});

describe('with full storage', () => {
  async function findJupiter() {
    const app = await launchApp({ scenario: { storage: 'full' } });
    await app.pickTarget('Jupiter');
    await app.aimAt(JUPITER, 1600);
    await openFinds(app);
    return app;
  }

  test('a deleted Find leaves the list as an unsaved change', async () => {
    const app = await launchAtFinds(TWO_FINDS_TEXT, { storage: 'full' });
    await app.pressControl(/^Delete Mars/);
    await app.pressControl('Delete');
    expect(screen.queryByText('Mars')).toBeNull();
    expect(screen.getByText(/^Your latest changes aren’t saved/)).toBeOnTheScreen();
  });

  test('a new Find is marked "Not saved"', async () => {
    await findJupiter();
    expect(screen.getByLabelText('Jupiter. 7 Jan 2027, 22:00. Not saved')).toBeOnTheScreen();
  });

  test('Try again stores the unsaved Find once storage has space', async () => {
    const app = await findJupiter();
    app.scenario.storage = 'working';
    await app.pressControl('Try again');
    expect(app.readStoredValue('finds')).toMatchObject([{ objectId: 'jupiter', name: 'Jupiter' }]);
    expect(screen.queryByText('Not saved')).toBeNull();
  });
});
