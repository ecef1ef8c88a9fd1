import type { Page } from '@playwright/test';
import { moveClock } from './app';
import { button, press } from './controls';
import { chooseFile, VERSION_1 } from './files';

interface Stop {
  path: string;
  /** What the browser's tab says there, before the app's name. */
  title: string;
  /** What is done next. The screen is inspected again after each. */
  steps: ((page: Page) => Promise<unknown>)[];
  needsTexts?: boolean;
}

const stop = (path: string, title: string, ...steps: Stop['steps']): Stop => ({
  path,
  title,
  steps,
});
const withTexts = (plain: Stop): Stop => ({ ...plain, needsTexts: true });
const tap = (name) => (page) => button(page, name).first().click();

/** Closes the dialog of the step before, and opens another. */
const opening = (open) => async (page) => {
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await open(page);
  await page.getByRole('dialog').waitFor();
};

const dialog = (name) => opening(tap(name));

async function beginQuiz(page) {
  await press(page, 'Begin a quiz');
  await page.getByText('Question 1 of 10').waitFor();
}

const answer = (page) =>
  button(page.getByRole('group', { name: 'Answers' }), /./)
    .first()
    .click();

/** The accent follows the day: violet, rose, red and white. */
const OTHER_COLOURS = ['02-10', '03-07', '03-21', '03-28'].map(
  (date) => (page) => moveClock(page, `2027-${date}T14:00:00Z`),
);

/** Seen before there are any records. */
export const FIRST_VISIT = stop('/onboarding', 'Between you and God', tap('Continue'));

export const TOUR: Record<string, Stop[]> = {
  'Today and habits': [
    stop('/habits', 'Habits'),
    stop('/habits/new', 'Habits', tap('Save')),
    stop('/habits/habit-1', 'Habits', dialog('Delete')),
    stop('/habits/habit-3/edit', 'Habits'),
    stop('/calendar', 'Calendar', dialog('Legend')),
    stop('/readings', 'Thursday of the First Week in Ordinary Time', dialog('Choose a date')),
    stop('/readings/2027-03-28', 'Easter Sunday of the Resurrection of the Lord'),
    stop('/nowhere', 'No such page'),
    stop('/', 'Today', ...OTHER_COLOURS),
  ],
  settings: [
    stop(
      '/settings',
      'Settings',
      dialog(/^Erase all data/),
      dialog(/^Export a backup/),
      opening((page) => chooseFile(page, /^Import a backup/, VERSION_1)),
    ),
    stop('/settings/about', 'About'),
    stop('/settings/calendar', 'Your parish’s calendar'),
    stop('/settings/reminders', 'Reminders'),
    stop('/paywall', 'Go deeper in prayer'),
  ],
  'the Bible': [
    stop('/bible', 'Bible'),
    stop('/bible/genesis', 'Genesis'),
    withTexts(stop('/bible/jonah/2', 'Jonah 2', dialog('Text size'), dialog(/^Verse 1[.,]/))),
    stop('/passage?ref=John 1:1-5', 'John 1:1-5'),
    stop('/atlas', 'Bible Atlas'),
    stop('/bookmarks', 'Bookmarks'),
    stop('/plans', 'Reading Plans'),
    stop('/plans/mark', 'The Gospel of Mark', tap(/^Start/)),
    stop('/plans/mark/1', 'The good news begins'),
    stop('/journey', 'Narrative Journey'),
    stop('/journey/creation', 'Creation'),
  ],
  prayer: [
    stop('/pray', 'Pray'),
    stop('/rosary', 'The Rosary'),
    stop('/rosary/joyful', 'Joyful Mysteries', dialog('Options')),
    stop('/devotions', 'Novenas and chaplets', (page) =>
      page.getByRole('searchbox').fill('Michael'),
    ),
    stop('/chaplets/divine-mercy', 'Divine Mercy Chaplet'),
    stop('/chaplets/divine-mercy/pray', 'Divine Mercy Chaplet'),
    stop(
      '/novenas/saint-joseph',
      'Novena to Saint Joseph',
      dialog(/^(Start|Pray it again)/),
      tap('Start today'),
    ),
    stop('/novenas/saint-joseph/1', 'A just man', tap('Mark day 1 as prayed')),
    stop('/prayers', 'Prayer book'),
    stop('/prayers/angelus', 'The Angelus'),
    stop('/prayers/examen', 'Give thanks'),
    stop('/prayers/silent-prayer', 'Silent Prayer'),
  ],
  'Mercy Moment and the journal': [
    stop('/mercy', 'Mercy Moment', dialog('I went to confession')),
    stop('/mercy/examination', 'Mercy Moment', tap(/^Truth and speech/)),
    stop('/mercy/summary', 'Mercy Moment'),
    stop('/mercy/guide', 'Mercy Moment'),
    stop('/mercy/confessions', 'Mercy Moment'),
    stop('/journal', 'Journal'),
    stop('/journal/entry-2027-01-13', 'Journal', dialog('Add a mood'), dialog('Add a verse')),
  ],
  'the library': [
    stop('/library', 'Library'),
    stop('/saints', 'Saints'),
    stop('/saints/jude', 'Jude'),
    stop('/saints/jude/pray', 'Saint Jude'),
    stop('/dictionary', 'Dictionary', dialog('A–Z index')),
    stop('/dictionary/alb', 'Alb'),
    stop('/mass', 'Mass Guide', dialog('Go to a part')),
    stop('/trivia', 'Trivia', beginQuiz, answer),
    stop('/trivia/mistyped', 'Trivia'),
    stop('/search', 'Search'),
    withTexts(stop('/search?q="miserable seaport"', 'Search', tap(/^Haydock on Jonah 1:3/))),
  ],
  progress: [
    stop(
      '/progress',
      'Progress',
      tap(/^Novena to Saint Joseph/),
      tap('Show list'),
      dialog(/cross(es)? finished$/),
    ),
    stop('/analytics', 'Analytics', tap('Scripture: show the figures')),
    stop('/log', 'Service & Mass Log'),
    stop('/log/mass-2027-01-10', 'Service & Mass Log', dialog('Delete entry')),
    stop('/log/export', 'Service & Mass Log'),
  ],
};
