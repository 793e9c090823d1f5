export { MissingPage as default } from '@/components/Placeholder';
