import fs from 'node:fs';

import initializeCanvasKit from 'canvaskit-wasm';

import { findStarIndex, getStarId, STAR_CATALOG, STAR_PROPER_NAMES } from './starCatalog';

const { count, directionsJ2000, magnitudes, colorIndices, labels } = STAR_CATALOG;

test('has the 5,044 stars to magnitude 6, and Mira', () => {
  expect(count).toBe(5045);
});

test('has parallel arrays of equal length', () => {
  const lengths = [magnitudes, colorIndices, labels].map((array) => array.length);
  expect([...lengths, directionsJ2000.length / 3]).toEqual(Array(4).fill(count));
});

test('index 0 is Sirius', () => {
  expect(getStarId(0)).toBe('hip-32349');
});

test('is sorted by ascending magnitude', () => {
  expect(magnitudes).toEqual(magnitudes.slice().sort());
});

test('the direction of Polaris has declination 89.264°', () => {
  const z = directionsJ2000[3 * findStarIndex('hip-11767') + 2];
  expect((Math.asin(z) * 180) / Math.PI).toBeCloseTo(89.264, 3);
});

test.each([
  ['a proper name', 'hip-91262', 'Vega'],
  ['a Bayer designation', 'hip-66657', 'ε Cen'],
  ['a Bayer designation with an index', 'hip-22549', 'π⁴ Ori'],
  ['a Flamsteed designation', 'hip-90139', '109 Her'],
  ['a name that a brighter star also has', 'hip-68002', 'ζ Cen'],
  ['a brighter close companion', 'hip-71681', ''],
])('for a star with %s, the label of %s is %j', (_description, id, expectedLabel) => {
  expect(labels[findStarIndex(id)]).toBe(expectedLabel);
});

test('has no duplicate in STAR_PROPER_NAMES', () => {
  const names = Object.values(STAR_PROPER_NAMES).flat();
  expect(new Set(names).size).toBe(names.length);
});

test('uses only label characters that have a glyph in Inter', async () => {
  const canvasKit = await initializeCanvasKit();
  const fontPath = require.resolve('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf');
  const typeface = canvasKit.Typeface.MakeTypefaceFromData(fs.readFileSync(fontPath));
  const characters = [...new Set(labels.join(''))];
  expect(characters.filter((character) => typeface.getGlyphIDs(character)[0] === 0)).toEqual([]);
});
