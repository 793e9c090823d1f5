import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { goBack } from '@/hooks/goBack';
import { commonWords } from '@/i18n/common';

import { useSheet } from './sheetContext';

/** Asks before a form with changes is left, by any way back. Returns a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean, save: () => void): () => void {
  const navigation = useNavigation();
  const present = useSheet();
  const mayLeave = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (mayLeave.current) return leave();
    present({
      title: commonWords.unsavedTitle,
      cancelLabel: commonWords.keepEditing,
      choices: [
        { label: commonWords.save, icon: 'checkmark', onPress: save },
        { label: commonWords.discard, icon: 'close', tone: 'red', onPress: leave },
      ],
    });
  });

  return () => {
    mayLeave.current = true;
    goBack();
  };
}
