import { isComputer } from '../deviceKind';

test.each([
  ['a Mac', 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 0, false, true],
  ['an iPad that calls itself a Mac', 'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7)', 5, true, false],
  ['a Windows laptop with a touch screen', 'Mozilla/5.0 (Windows NT 10.0; Win64; x64)', 10, false, true],
  ['a Linux laptop with a touch screen', 'Mozilla/5.0 (X11; Linux x86_64)', 10, false, true],
  ['an Android tablet that calls itself Linux', 'Mozilla/5.0 (X11; Linux x86_64)', 5, true, false],
  ['an Android phone', 'Mozilla/5.0 (Linux; Android 14) Mobile', 5, true, false],
])('%s is told apart', (_name, userAgent, touchPoints, hasCoarsePointer, expected) => {
  expect(isComputer({ userAgent, touchPoints, hasCoarsePointer })).toBe(expected);
});
