export { SummaryScreen as default } from '../../features/mercy/summary-screen';
