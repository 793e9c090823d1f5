import { useEffect, useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Problem } from '../Field';
import { Icon } from '../Icon';
import { ROW_HEIGHT, space, styleHook, textStyles, useColours } from '../theme';
import { useViewport } from '../viewport';
import { useLineInput } from './useLineInput';
import { useLineDraft } from './useLineDraft';

interface Props {
  label: string;
  placeholder: string;
  testID?: string;
  /** When this changes, text that is being typed is saved first. */
  saveOn?: unknown;
  onSave: (lines: string[]) => void;
}

/** A group's empty last line. It is always a live field, so no key falls between the tap and the keyboard. */
export function EntryLine({ label, placeholder, testID, saveOn, onSave }: Props): ReactNode {
  const styles = useStyles();
  const viewport = useViewport();
  const frame = useRef<View>(null);
  const input = useRef<TextInput>(null);
  const [isFocused, setFocused] = useState(false);
  const draft = useLineDraft(onSave, saveOn);

  // The page changes size when the keyboard opens and with each new row.
  useEffect(() => {
    if (!isFocused) return undefined;
    const reveal = (): void => void (frame.current && viewport.reveal(frame.current));
    reveal();
    return viewport.watch((cause) => cause === 'size' && reveal());
  }, [isFocused, viewport]);

  const onReturn = (): void => void (draft.submit() || input.current?.blur());
  const onLeave = (): void => {
    setFocused(input.current?.isFocused() ?? false);
    draft.leave();
  };
  const platformProps = useLineInput({ onReturn, onLeave });

  return (
    <View ref={frame} collapsable={false}>
      <View style={styles.plus}>
        <Icon name="add" tone={isFocused ? 'brand' : 'quiet'} />
      </View>
      {/* Multiline, so that long text wraps and pasted line breaks arrive intact. */}
      <TextInput
        ref={input}
        multiline
        scrollEnabled={false}
        testID={testID}
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={useColours().quiet}
        autoComplete="off"
        returnKeyType="next"
        value={draft.text}
        onChangeText={draft.change}
        onFocus={() => setFocused(true)}
        {...platformProps}
        style={[textStyles.body, styles.input]}
      />
      {draft.error !== null && (
        <View style={styles.error}>
          <Problem text={draft.error} />
        </View>
      )}
    </View>
  );
}

const TEXT_START = 50;

const useStyles = styleHook((colours) => ({
  plus: { position: 'absolute', left: space[16], top: 0, bottom: 0, justifyContent: 'center', pointerEvents: 'none' },
  input: {
    minHeight: ROW_HEIGHT,
    paddingLeft: TEXT_START,
    paddingRight: space[16],
    paddingTop: 13,
    paddingBottom: 13,
    color: colours.text,
  },
  error: { paddingLeft: TEXT_START, paddingRight: space[16], paddingBottom: space[8] },
}));
