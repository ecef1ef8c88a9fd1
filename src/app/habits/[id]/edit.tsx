export { EditHabitScreen as default } from '../../../features/habits/habit-form-screens';
