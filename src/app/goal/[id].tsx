export { GoalScreen as default } from '@/features/year/GoalScreen';
