import * as v from 'valibot';

import { recoverListItems } from './storedFormat';

const ITEM_SCHEMA = v.object({ id: v.string(), text: v.string() });
const ITEMS = ['plain', 'a "quoted" {brace} \\', '{"id":"9","text":"nested"}', '},{'].map(
  (text, index) => ({ id: String(index), text })
);
const STORED_TEXT = JSON.stringify({ version: 1, value: ITEMS });

function listIntactItems(text) {
  return ITEMS.filter((item) => text.includes(JSON.stringify(item)));
}

test('text truncated at any length gives exactly its intact items', () => {
  for (let length = 0; length < STORED_TEXT.length; length++) {
    const text = STORED_TEXT.slice(0, length);
    expect(recoverListItems(text, ITEM_SCHEMA)).toEqual(listIntactItems(text));
  }
});

test.each(['', '"', '{', '}', '\\', '\0'])(
  'text with any one character replaced by %j gives all its intact items',
  (replacement) => {
    for (let index = 0; index < STORED_TEXT.length; index++) {
      const text = STORED_TEXT.slice(0, index) + replacement + STORED_TEXT.slice(index + 1);
      expect(recoverListItems(text, ITEM_SCHEMA)).toEqual(
        expect.arrayContaining(listIntactItems(text))
      );
    }
  }
);

test('an item that fails the schema is omitted', () => {
  const text = JSON.stringify({ version: 1, value: [{ id: '7', text: 7 }, ...ITEMS] });
  expect(recoverListItems(text, ITEM_SCHEMA)).toEqual(ITEMS);
});
