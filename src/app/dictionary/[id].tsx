export { TermScreen as default } from '../../features/dictionary/term-screen';
