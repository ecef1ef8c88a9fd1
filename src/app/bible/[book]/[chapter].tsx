export { ReaderScreen as default } from '../../../features/bible/reader/reader-screen';
