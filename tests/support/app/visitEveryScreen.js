import { screen } from '@testing-library/react-native';

import { JUPITER } from './guidance';

/**
 * Uses every feature once, starting and ending on the Sky screen. It finds Jupiter, shares a new
 * photo and deletes it, and skips only the steps that depend on that photo if it was not saved.
 *
 * @returns all the text that was displayed on the way
 */
export async function visitEveryScreen(app) {
  const displayedTexts = new Set();
  const hasControl = (name) => screen.queryByRole('button', { name }) !== null;

  function recordTexts() {
    for (const { props } of screen.UNSAFE_root.findAllByType('Text')) {
      displayedTexts.add(props.children);
    }
  }

  async function pressControls(...names) {
    for (const name of names) {
      recordTexts();
      await app.pressControl(name);
    }
    recordTexts();
  }

  if (hasControl('Allow')) await pressControls('Allow');
  await pressControls('Take me to', /^Jupiter\./, 'Align', 'Close');
  await app.aimAt(JUPITER, 1500);
  await pressControls('Done');
  await app.tapLabel('Jupiter');
  await pressControls('Open globe', 'Back', 'Close', /^Change time/, 'Next day', 'Now');
  await pressControls('Tonight', /^Cloud forecast/, 'Back', 'Back', 'Capture');

  if (hasControl('Share')) {
    await app.typeText('Caption', 'New photo');
    await pressControls('Share');
  }
  if (hasControl('Discard')) await pressControls('Discard', 'Discard');
  await pressControls('More', /^Photos/);
  if (hasControl(/^New photo/)) await pressControls(/^New photo/, 'Delete', 'Delete');
  if (hasControl('Rename')) await pressControls('Back');

  await pressControls(
    'Back',
    /^Finds/,
    'Back',
    /^Settings/,
    /^Place set by hand/,
    'Back',
    'Back',
    /^Help/,
    /^Recommend/
  );
  await app.pressControl(/^Planet maps/, 'link');
  await pressControls('Back', 'Back');
  return [...displayedTexts].filter((text) => typeof text === 'string').join('\n');
}
