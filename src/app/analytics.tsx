export { AnalyticsScreen as default } from '../features/progress/analytics/analytics-screen';
