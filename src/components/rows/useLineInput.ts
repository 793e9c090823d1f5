import type { TextInputProps } from 'react-native';

export interface LineEvents {
  onReturn: () => void;
  onLeave: () => void;
}

/** A phone reports Return by `onSubmitEditing`, and not while an input method is composing. */
export const useLineInput = ({ onReturn, onLeave }: LineEvents): TextInputProps => ({
  submitBehavior: 'submit',
  onSubmitEditing: onReturn,
  onBlur: onLeave,
});

/**
 * A phone ignores the order to clear a field if another key has landed since. For this long after Return, text that
 * still starts with the saved line is taken to be that case.
 */
export const CLEAR_RACE_MS: number = 250;
