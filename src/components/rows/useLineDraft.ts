import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { LINE_BREAK, PASTE_LINE_LIMIT, TEXT_LIMIT, linesOf, problemWith } from '@/domain/text';
import { commonWords } from '@/i18n/common';
import { onForegroundChange } from '@/services/device';

import { CLEAR_RACE_MS } from './useLineInput';

interface LineDraft {
  text: string;
  error: string | null;
  change: (text: string) => void;
  /** Saves on Return. Gives false if the line was blank. */
  submit: () => boolean;
  /** Saves whatever the line holds, however long. */
  leave: () => void;
}

/** An entry line's text, saved exactly once however the line is left. A change of `saveOn` counts as leaving. */
export function useLineDraft(onSave: (lines: string[]) => void, saveOn: unknown): LineDraft {
  const [text, setText] = useState('');
  const [isPasteRefused, setPasteRefused] = useState(false);
  // Events can outrun renders, so the handlers read this and never the state.
  const line = useRef({ text: '', onSave, saved: '', savedAt: 0 });

  const leave = useCallback(() => {
    const lines = linesOf(line.current.text);
    line.current.text = '';
    setText('');
    if (lines.length > 0) line.current.onSave(lines);
  }, []);

  // Clean-ups run before the effect below, so the text goes where it was typed.
  useEffect(() => leave, [leave, saveOn]);
  useEffect(() => {
    line.current.onSave = onSave;
  });
  const navigation = useNavigation();
  const hasText = text !== '';
  useEffect(() => {
    if (!hasText) return undefined;
    const stops = [navigation.addListener('blur', leave), onForegroundChange((isInFront) => isInFront || leave())];
    return () => stops.forEach((stop) => stop());
  }, [hasText, leave, navigation]);

  const hasJustSaved = (): boolean => Math.abs(Date.now() - line.current.savedAt) < CLEAR_RACE_MS;
  const problem = problemWith(text, TEXT_LIMIT);
  const lengthError = problem?.kind === 'tooLong' ? commonWords.textProblem(problem) : null;
  return {
    text,
    error: isPasteRefused ? commonWords.tooManyLines(PASTE_LINE_LIMIT) : lengthError,
    leave,
    change(typed) {
      const { saved } = line.current;
      const missedClear = hasJustSaved() && typed.length > saved.length && typed.startsWith(saved);
      const next = missedClear ? typed.slice(saved.length) : typed;
      const isTooMuch = next.length > PASTE_LINE_LIMIT * TEXT_LIMIT || linesOf(next).length > PASTE_LINE_LIMIT;
      setPasteRefused(isTooMuch);
      if (isTooMuch) return;
      line.current.text = next;
      setText(next);
      if (LINE_BREAK.test(next)) leave();
    },
    submit() {
      const blocker = problemWith(line.current.text, TEXT_LIMIT);
      // Android can report a hardware Return twice, going down and coming up.
      if (blocker) return blocker.kind !== 'empty' || hasJustSaved();
      Object.assign(line.current, { saved: line.current.text, savedAt: Date.now() });
      leave();
      return true;
    },
  };
}
