import * as v from 'valibot';

import { recoverListItems } from './storedFormat';

const ITEM_SCHEMA = v.object({ text: v.string() });
const ITEMS = [{ text: 'plain' }, { text: 'a "quoted" {brace} \\' }, { text: '{"text":"nested"}' }];

test('recovers every whole item from text that is truncated at any length', () => {
  const text = JSON.stringify({ version: 1, value: ITEMS });
  for (let length = 0; length < text.length; length++) {
    const truncatedText = text.slice(0, length);
    const expectedItems = ITEMS.filter((item) => truncatedText.includes(JSON.stringify(item)));
    expect(recoverListItems(truncatedText, ITEM_SCHEMA)).toEqual(expectedItems);
  }
});

test('skips an item that fails the schema', () => {
  const text = JSON.stringify({ version: 1, value: [{ text: 7 }, ...ITEMS] });
  expect(recoverListItems(text, ITEM_SCHEMA)).toEqual(ITEMS);
});

test('recovers the items after one that lost a quote', () => {
  const text = '{"version":1,"value":[{"text":"a},{"text":"b"},{"text":"c"}]}';
  expect(recoverListItems(text, ITEM_SCHEMA)).toEqual([{ text: 'b' }, { text: 'c' }]);
});
