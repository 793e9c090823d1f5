import { router } from 'expo-router';

/** A screen that was opened by its address has nothing behind it, and goes to Week. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));
