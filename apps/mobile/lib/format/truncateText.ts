import truncate from 'lodash/truncate';

/** Returns `text` as one line of at most `maxLength` characters, without splitting an emoji. */
export function truncateText(text: string, maxLength: number): string {
  return truncate(text.trim().replace(/\s+/g, ' '), { length: maxLength, omission: '…' });
}
