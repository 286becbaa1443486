import { useState } from 'react';

/** The latest value other than `null`, so that a sheet keeps its content while it closes. */
export function useLastNonNull<Value extends object>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
