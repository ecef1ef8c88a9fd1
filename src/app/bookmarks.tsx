export { BookmarksScreen as default } from '../features/bible/bookmarks-screen';
