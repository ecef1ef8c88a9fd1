export { DictionaryScreen as default } from '../../features/dictionary/dictionary-screen';
