const LIST_ITEM_PATTERN = /^(\s*)(?:[-*+•]|(\d{1,3}[.)]))\s+(.*)$/;
const HEADING_PATTERN = /^#{1,6}\s+/;
const BOLD_PATTERN = /\*\*(\S(?:.*?\S)??)\*\*/;

export interface TextRun {
  text: string;
  isBold: boolean;
}

export interface ReplyLine {
  /** A list item's bullet or number; null for any other line. */
  marker: string | null;
  isNested: boolean;
  runs: TextRun[];
}

function parseRuns(text: string): TextRun[] {
  // `split` puts the pattern's captures at the odd indexes.
  return text
    .split(BOLD_PATTERN)
    .map((runText, index) => ({ text: runText, isBold: index % 2 === 1 }))
    .filter((run) => run.text !== '');
}

function parseLine(line: string): ReplyLine {
  const [, indentation, number, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];
  if (itemText) return { marker: number ?? '•', isNested: indentation !== '', runs: parseRuns(itemText) };
  const isHeading = HEADING_PATTERN.test(line);
  const runs = parseRuns(line.replace(HEADING_PATTERN, '').trim());
  return {
    marker: null,
    isNested: false,
    runs: isHeading ? runs.map((run) => ({ ...run, isBold: true })) : runs,
  };
}

/** Returns the lines of each paragraph. Markup other than lists, headings and bold stays literal text. */
export function parseReplyText(text: string): ReplyLine[][] {
  return text
    .trim()
    .split(/\r?\n\s*\n/)
    .map((paragraph) => paragraph.split(/\r?\n/).map(parseLine));
}

/** Returns a reply's words as one line. */
export function removeMarkup(text: string): string {
  const lines = parseReplyText(text).flat();
  return lines.map(({ runs }) => runs.map((run) => run.text).join('')).join(' ');
}
