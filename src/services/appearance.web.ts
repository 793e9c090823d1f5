import type { Settings } from '@/domain/records';

export function applyAppearance(appearance: Settings['appearance']): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
