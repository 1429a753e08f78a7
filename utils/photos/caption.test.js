import { hasEmoji, parseCaption } from './caption';

// Each is one grapheme cluster in Unicode's UAX #29.
const CHARACTERS = {
  'Latin letter': 'a',
  'letter with a combining accent': 'e\u0301',
  'Han character outside the basic plane': '𠮷',
  'Devanagari syllable': 'कि',
  'Devanagari conjunct': 'क्षि',
  'decomposed Hangul syllable': '\u1107\u1167\u11af',
  emoji: '🌌',
  'emoji with a skin tone': '👍🏽',
  'joined emoji': '👨‍👩‍👧‍👦',
  'joined emoji with skin tones': '👩🏿‍❤️‍💋‍👨🏻',
  'country flag': '🇳🇿',
  'subdivision flag': '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
  keycap: '7️⃣',
};

describe('parseCaption', () => {
  test.each(Object.entries(CHARACTERS))('%s counts as 1 character', (_name, character) => {
    expect(parseCaption(character.repeat(200)).excessCount).toBe(0);
    expect(parseCaption(character.repeat(201)).excessCount).toBe(1);
  });

  test('250 characters give the whole caption with excessCount=50', () => {
    const text = '🌌'.repeat(250);
    expect(parseCaption(text)).toEqual({ caption: text, excessCount: 50 });
  });

  test('removes surrounding whitespace', () => {
    expect(parseCaption('  Orion  rising\n').caption).toBe('Orion  rising');
  });

  test('one letter with 10,000 combining marks exceeds the limit', () => {
    expect(parseCaption(`a${'\u0301'.repeat(10000)}`).excessCount).toBeGreaterThan(0);
  });
});

describe('hasEmoji', () => {
  test.each(['🌌', '🇳🇿', '7️⃣'])('detects %s', (text) => expect(hasEmoji(text)).toBe(true));
  test('ignores digits and letters', () => expect(hasEmoji('M42 #1 星')).toBe(false));
});
