export { HabitScreen as default } from '@/features/habits/HabitScreen';
