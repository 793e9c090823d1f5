import { useState } from 'react';

/** Keeps a record that has just been deleted drawn while its screen slides away. */
export function useLastKnown<T>(value: T | undefined): T | undefined {
  const [last, setLast] = useState(value);
  if (value !== undefined && value !== last) setLast(value);
  return value ?? last;
}
