export { BookScreen as default } from '../../../features/bible/book-screen';
