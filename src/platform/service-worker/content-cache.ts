/**
 * Has an entry for a version of `content.db`: the file itself while an update waits to be opened,
 * and an empty receipt once the page has copied it to where SQLite reads it.
 */
export const openContentCache = () => caches.open('content');

export const contentKey = (version: string) => `/content/${version}`;

export const RECEIPT_STATUS = 204;
