import escape from 'lodash/escape';

/** Characters that XML forbids, and an underscore that would be read as the start of an escape. */
const ESCAPED_CHARACTERS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]|_(?=x[\da-fA-F]{4})/g;

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

export function buildSharedStringXml(text: string): string {
  // An XML parser turns a literal carriage return into a line feed.
  const escapedText = escape(text.replace(ESCAPED_CHARACTERS, escapeCharacter)).replace(/\r/g, '&#13;');
  return `<si><t xml:space="preserve">${escapedText}</t></si>`;
}

/** Cells refer to their text by index, because the iOS preview shows inline strings as empty cells. */
export class SharedStringTable {
  private readonly indexesByText = new Map<string, number>();

  /** Returns the index of `text`. */
  addText(text: string): number {
    const index = this.indexesByText.get(text) ?? this.indexesByText.size;
    this.indexesByText.set(text, index);
    return index;
  }

  listTexts(): string[] {
    return Array.from(this.indexesByText.keys());
  }
}
