import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/app/launchApp';

async function openTargetList(scenario) {
  const app = await launchApp({ scenario });
  await app.pressControl('Take me to');
  return app;
}

test('at noon, the empty "Easy to see now" section gives the reason', async () => {
  await openTargetList({ timeUtc: '2027-01-07T12:00Z' });
  expect(screen.getByText(/^The sky is too bright/)).toBeOnTheScreen();
});

test("the station's row gives its next visible pass", async () => {
  await openTargetList({ lat: 21.3, lon: -157.9, timeUtc: '2027-01-07T04:30Z' });
  expect(screen.getByLabelText(/^Space Station\. Next pass /)).toBeOnTheScreen();
});

test('the query "sun" shows why the Sun is not offered', async () => {
  const app = await openTargetList();
  await app.typeText('Search by name', 'sun');
  expect(screen.getByText(/won’t take you to the Sun/)).toBeOnTheScreen();
});

test('the row of Jupiter gives its direction with its viewing class', async () => {
  await openTargetList();
  expect(screen.getByLabelText('Jupiter. Low in the east. Naked eye')).toBeOnTheScreen();
});

test.each([
  /^Voyager 1\. Rises at 0\d:\d\d\. Not visible$/,
  'Voyager 2. Never rises here. Not visible',
])('the query "voyager" lists %s', async (expectedLabel) => {
  const app = await openTargetList();
  await app.typeText('Search by name', 'voyager');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the query "(*[qqq" shows the no-match message', async () => {
  const app = await openTargetList();
  await app.typeText('Search by name', '(*[qqq');
  expect(screen.getByText('Nothing by that name')).toBeOnTheScreen();
});
