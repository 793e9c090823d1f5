import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const TEXT_LIMIT = 200;
export const LIST_NAME_LIMIT = 40;
export const HABIT_NAME_LIMIT = 30;
/** The most lines that one paste may add. */
export const PASTE_LINE_LIMIT = 500;

export const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Counts code points, so an emoji outside the basic plane is one character, not two. */
export const lengthOf = (text: string): number => Array.from(text).length;
export const fitsIn = (text: string, limit: number): boolean => text.length <= limit || lengthOf(text) <= limit;

export const asOneLine = (text: string): string => text.split(LINE_BREAK).join(' ').trim();

export type TextProblem = { kind: 'empty' } | { kind: 'tooLong'; limit: number; over: number };

export function problemWith(text: string, limit: number): TextProblem | null {
  const line = asOneLine(text);
  if (line === '') return { kind: 'empty' };
  return fitsIn(line, limit) ? null : { kind: 'tooLong', limit, over: lengthOf(line) - limit };
}

export const linesOf = (text: string): string[] =>
  text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter(Boolean);

/** Breaks an over-long line at spaces where it can, and between characters where it can't. Nothing is dropped. */
export function splitToFit(line: string): string[] {
  if (fitsIn(line, TEXT_LIMIT)) return [line];
  const parts: string[] = [];
  let part = '';
  let partLength = 0;
  for (const piece of line.split(/(?=\s)/).flatMap(unbreakablePieces)) {
    const pieceLength = lengthOf(piece);
    if (partLength + pieceLength > TEXT_LIMIT) {
      parts.push(part);
      part = '';
      partLength = 0;
    }
    part += piece;
    partLength += pieceLength;
  }
  return [...parts, part].map((text) => text.trim()).filter(Boolean);
}

function unbreakablePieces(word: string): string[] {
  if (fitsIn(word, TEXT_LIMIT)) return [word];
  return Array.from(splitGraphemes(word)).flatMap((sign) => (fitsIn(sign, TEXT_LIMIT) ? [sign] : Array.from(sign)));
}
