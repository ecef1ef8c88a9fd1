export { PlanDayScreen as default } from '../../../features/plans/plan-day-screen';
