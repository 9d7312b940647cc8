import { lightFormat } from 'date-fns/lightFormat';

/** At 4 bytes each, this leaves room for the date and the extension in a 255-byte name. */
const MAX_TITLE_CODE_POINTS = 50;

/** Reserved on Windows, rejected in a file URI on Android, or able to reverse the text around it. */
const UNSAFE_CHARACTERS = /[\s\0-\x1f\x7f-\x9f\\/:*?"<>|[\]{}^`#%\u200e\u200f\u202a-\u202e\u2066-\u2069]+/g;

/** Returns a name such as `Main house 2027-01-15.xlsx`. */
export function buildExportFileName(title: string, date: Date, extension: string): string {
  // A leading dot would hide the file.
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_CODE_POINTS).join('').trim();
  return `${shortTitle || 'Lintel'} ${lightFormat(date, 'yyyy-MM-dd')}.${extension}`;
}
