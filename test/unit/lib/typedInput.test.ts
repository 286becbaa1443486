import fc from 'fast-check';
import * as v from 'valibot';
import { createNumberInputSchema, createTextInputSchema, getValidationError } from '@/lib/schemas';
import { truncateText } from '@/lib/text';

const FAMILY_EMOJI = '👨‍👩‍👧';

describe('typed numbers', () => {
  const schema = createNumberInputSchema({ min: 20, max: 8000 }, 'Hz');

  test.each([
    ['440', 440],
    [' 440 ', 440],
    ['440,5', 440.5],
    ['440.5 Hz', 440.5],
    ['82,407', 82.407],
    ['1 000', 1000],
    ['1\u202F000,25', 1000.25],
    ['1,000', 1000],
    ['1.046,5', 1046.5],
    ['1,046.5', 1046.5],
    ['４４０', 440],
    ['440.', 440],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(v.parse(schema, text)).toBe(expectedValue);
  });

  test.each(['', 'abc', '19.9', '8001', '-440', '4e2', '0x100', '4,4,0', 'Infinity'])(
    'rejects %j with a message that names the range',
    (text) => {
      expect(getValidationError(schema, text)).toBe('Enter a number from 20 to 8000 Hz.');
    },
  );
});

describe('typed text', () => {
  const schema = createTextInputSchema({ maxLength: 5, requiredMessage: 'Required.' });

  test('counts an emoji sequence as one character', () => {
    expect(getValidationError(schema, FAMILY_EMOJI.repeat(5))).toBeUndefined();
  });

  test.each([6, 1_000_000])(
    'rejects %d characters with a message that names the limit',
    (length) => {
      expect(getValidationError(schema, 'x'.repeat(length))).toBe('Use at most 5 characters.');
    },
  );

  test('rejects text that has only whitespace', () => {
    expect(getValidationError(schema, ' \t\u00A0\n')).toBe('Required.');
  });

  test('composes accents', () => {
    expect(v.parse(schema, 'E\u0301tude')).toBe('\u00C9tude');
  });

  test('replaces control characters with a space', () => {
    expect(v.parse(schema, 'a\0b\nc')).toBe('a b c');
  });

  test('keeps line breaks in multiline text', () => {
    expect(v.parse(createTextInputSchema({ maxLength: 5, isMultiline: true }), 'a\r\nb')).toBe(
      'a\nb',
    );
  });

  test('does not change text that it has already normalized', () => {
    const longSchema = createTextInputSchema({ maxLength: 100 });
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const normalizedText = v.parse(longSchema, text);
        expect(v.parse(longSchema, normalizedText)).toBe(normalizedText);
      }),
      { seed: 1 },
    );
  });

  test('truncates without splitting an emoji', () => {
    expect(truncateText(`a${FAMILY_EMOJI}b`, 2)).toBe(`a${FAMILY_EMOJI}`);
  });
});
