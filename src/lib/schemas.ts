import * as v from 'valibot';
import { isInRange, type NumberRange } from './numbers';
import { isWithinLength, normalizeText } from './text';

export function createNumberSchema({ min, max }: NumberRange) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema(range: NumberRange) {
  return v.pipe(createNumberSchema(range), v.integer());
}

interface TextInputRules {
  maxLength: number;
  /** The message for blank text. Blank text is valid when this is omitted. */
  requiredMessage?: string;
  isMultiline?: boolean;
}

/** Normalizes text that the user typed, and rejects it with a message for the user. */
export function createTextInputSchema({ maxLength, requiredMessage, isMultiline }: TextInputRules) {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeText(text, isMultiline)),
    v.check((text) => requiredMessage === undefined || text !== '', requiredMessage),
    v.check((text) => isWithinLength(text, maxLength), `Use at most ${maxLength} characters.`),
  );
}

const THOUSANDS_COMMA_PATTERN = /^[1-9],\d{3}(\.\d*)?$/;
const THOUSANDS_POINT_PATTERN = /^[1-9]\.\d{3}(,\d*)?$/;
const DECIMAL_PATTERN = /^\+?(\d+\.?\d*|\.\d+)$/;

function parseTypedNumber(text: string, unit: string): number {
  // NFKC maps full-width digits to ASCII.
  let digits = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (digits.endsWith(unit.toLowerCase())) digits = digits.slice(0, -unit.length);
  // No field accepts a fraction under 10, so "1,000" and "1.000" can only mean one thousand.
  if (THOUSANDS_COMMA_PATTERN.test(digits)) digits = digits.replace(',', '');
  if (THOUSANDS_POINT_PATTERN.test(digits)) digits = digits.replace('.', '');
  digits = digits.replace(',', '.');
  return DECIMAL_PATTERN.test(digits) ? Number(digits) : NaN;
}

/** Parses a typed number, which may contain spaces, a decimal comma and a trailing `unit`. */
export function createNumberInputSchema(range: NumberRange, unit: string) {
  return v.pipe(
    v.string(),
    v.transform((text) => parseTypedNumber(text, unit)),
    v.check(
      (value) => isInRange(value, range),
      `Enter a number from ${range.min} to ${range.max} ${unit}.`,
    ),
  );
}

/** The message of the first rule that `input` violates, or `undefined` if it is valid. */
export function getValidationError(schema: v.GenericSchema, input: unknown): string | undefined {
  return v.safeParse(schema, input).issues?.[0].message;
}
