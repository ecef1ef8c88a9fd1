export { LogEntryScreen as default } from '../../features/log/log-entry-screen';
