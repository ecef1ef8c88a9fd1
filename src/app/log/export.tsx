export { ExportScreen as default } from '../../features/log/export-screen';
