import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef } from 'react';

import { goBack } from '@/hooks/goBack';
import { commonWords } from '@/i18n/common';
import { guardBrowserHistory } from '@/services/browserHistory';

import { useSheet } from './sheetContext';

/** Asks before a form with changes is left, by any way back. Returns a function that leaves without asking. */
export function useLeaveGuard(hasChanges: boolean, save: () => void): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const present = useSheet();
  const mayLeave = useRef(false);

  function leave(): void {
    mayLeave.current = true;
    goBack();
  }

  function isAllowedOrAsk(): boolean {
    if (mayLeave.current) return true;
    present({
      title: commonWords.unsavedTitle,
      cancelLabel: commonWords.keepEditing,
      choices: [
        { label: commonWords.save, icon: 'checkmark', onPress: save },
        { label: commonWords.discard, icon: 'close', tone: 'red', onPress: leave },
      ],
    });
    return false;
  }

  usePreventRemove(hasChanges, ({ data }) => isAllowedOrAsk() && navigation.dispatch(data.action));
  const mayMove = useEffectEvent((toPath: string) => !isFocused || toPath === pathname || isAllowedOrAsk());
  useEffect(() => (hasChanges ? guardBrowserHistory((toPath) => mayMove(toPath)) : undefined), [hasChanges]);
  return leave;
}
