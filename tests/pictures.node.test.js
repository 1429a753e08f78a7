import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PNG } from 'pngjs';

import { MOON_AND_PLANETS } from '../utils/catalog/skyObjects';

const CHANNEL_NAMES = ['red', 'green', 'blue', 'alpha'];

function listNonzeroChannels(fileName) {
  const { data } = PNG.sync.read(
    readFileSync(path.join(__dirname, '../assets/pictures', fileName))
  );
  return CHANNEL_NAMES.filter((_name, channelIndex) =>
    data.some((value, byteIndex) => value > 0 && byteIndex % CHANNEL_NAMES.length === channelIndex)
  );
}

test.each(MOON_AND_PLANETS)('the night picture of $id has no green or blue', ({ id }) => {
  expect(listNonzeroChannels(`${id}-night.png`)).toEqual(['red', 'alpha']);
});
