export { YearScreen as default } from '@/features/year/YearScreen';
