// Counts stand in English sentences, so they do not follow the device's locale.
const INTEGER_FORMATTER = new Intl.NumberFormat('en');

/** Returns "10,000". */
export function formatInteger(value: number): string {
  return INTEGER_FORMATTER.format(value);
}

/** Returns "1 item" or "10,000 items". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
