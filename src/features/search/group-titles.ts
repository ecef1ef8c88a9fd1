import type { SearchGroup } from '../../domain/search/results';

export const GROUP_TITLES: Record<SearchGroup, string> = {
  bible: 'Bible',
  commentary: 'Commentary',
  saints: 'Saints',
  dictionary: 'Dictionary',
  devotions: 'Devotions',
};

export const GROUP_UNITS: Record<SearchGroup, string> = {
  bible: 'verse',
  commentary: 'note',
  saints: 'saint',
  dictionary: 'term',
  devotions: 'devotion',
};
