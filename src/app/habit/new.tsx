export { NewHabitScreen as default } from '@/features/habits/NewHabitScreen';
