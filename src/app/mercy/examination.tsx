export { ExaminationScreen as default } from '../../features/mercy/examination-screen';
