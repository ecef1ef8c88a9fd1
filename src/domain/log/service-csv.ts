import { totalHours } from './hours';
import { LOG_TYPE_LABELS, type LogEntry } from './log-entry';

// Where the decimal mark is a comma, Excel also begins a cell after each semicolon.
const BEFORE_A_FORMULA = /(^|;)(?=[ "]*[=+\-@＝＋－＠])/g;

function noteCell(note: string): string {
  const text = note.replace(/[\s\0]+/g, ' ').replace(BEFORE_A_FORMULA, "$1'");
  return `"${text.replaceAll('"', '""')}"`;
}

/** Without its byte order mark, Excel would misread every accent. */
export function serviceCsv(entries: readonly Omit<LogEntry, 'id' | 'communion'>[]): string {
  const rows = [
    ['Date', 'Type', 'Hours', 'Note'],
    ...entries.map(({ day, type, hours, note }) => [
      day,
      LOG_TYPE_LABELS[type],
      hours,
      noteCell(note),
    ]),
    ['Total', '', totalHours(entries), ''],
  ];
  return `\uFEFF${rows.map((row) => `${row.join(',')}\r\n`).join('')}`;
}
