import { useState } from 'react';

import { asOneLine, problemWith } from '@/domain/text';
import { commonWords } from '@/i18n/common';

export interface TextDraft {
  /** What is typed, tidied as it would be saved. */
  text: string;
  isChanged: boolean;
  field: { value: string; onChangeText: (value: string) => void; error: string | null };
  /** The text if it can be saved. Otherwise null, and the field shows why. */
  validated(): string | null;
  reset(): void;
}

/** A field's text. Until the user types it follows `saved`, so a form never writes back text that sync has replaced. */
export function useTextDraft(saved: string, limit: number): TextDraft {
  const [typed, setTyped] = useState<string | null>(null);
  const [wasSubmitted, setSubmitted] = useState(false);
  const text = typed === null ? saved : asOneLine(typed);
  const problem = problemWith(text, limit);
  const showsProblem = problem !== null && (wasSubmitted || problem.kind === 'tooLong');
  return {
    text,
    isChanged: text !== saved,
    field: {
      value: typed ?? saved,
      onChangeText: setTyped,
      error: showsProblem ? commonWords.textProblem(problem) : null,
    },
    validated() {
      setSubmitted(true);
      return problem ? null : text;
    },
    reset() {
      setTyped(null);
      setSubmitted(false);
    },
  };
}
