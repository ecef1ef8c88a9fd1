export { NewHabitScreen as default } from '../../features/habits/habit-form-screens';
