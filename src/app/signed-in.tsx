export { SignedInScreen as default } from '@/features/settings/SignedInScreen';
