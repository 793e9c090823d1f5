import { Appearance } from 'react-native';

import type { Settings } from '@/domain/records';

/** Has the parts that the system draws, such as the keyboard, follow the setting. */
export function applyAppearance(appearance: Settings['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
