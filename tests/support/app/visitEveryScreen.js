import { JUPITER } from './guidance';

/** From the Sky screen, opens every screen, finds Jupiter, and shares and deletes a photo. */
export async function visitEveryScreen(app) {
  async function pressControls(...names) {
    for (const name of names) await app.pressControl(name);
  }

  await pressControls('Take me to', /^Jupiter\./, 'Align', 'Close');
  await app.aimAt(JUPITER, 1500);
  await pressControls('Done');
  await app.tapLabel('Jupiter');
  await pressControls('Open globe', 'Back', 'Close', /^Change time/, 'Next day', 'Now');
  await pressControls('Tonight', /^Cloud forecast/, 'Back', 'Back', 'Capture');
  await app.typeText('Caption', 'New photo');
  await pressControls('Share', 'More', /^Photos/, /^New photo/, 'Delete', 'Delete', 'Back');
  await pressControls(/^Finds/, 'Back', /^Settings/, /^Place set by hand/, 'Back', 'Back');
  await pressControls(/^Help/, /^Recommend/);
  await app.pressControl(/^Planet maps/, 'link');
  await pressControls('Back', 'Back');
}
