const NON_ASCII_CHARACTER = /[^ -~]/;
const PUNCTUATION = /[\s!-/:-@[-`{-~¡-¿\u2010-\u206f\u20a0-\u20cf（）：]+/g;

/** Thai, Japanese and Chinese put no spaces between words. */
const UNSPACED_SCRIPT = /[\u0e00-\u0e7f\u3040-\u9fff]/;

/** Returns lower-case words without accents or punctuation, which is what phrase patterns match. */
export function normalizePhrase(text: string): string {
  let phrase = text.toLowerCase();
  if (NON_ASCII_CHARACTER.test(phrase)) {
    // The round trip through upper case folds `ß`, `ı` and `ς`.
    phrase = phrase
      .toUpperCase()
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f\ufe0f]/g, '');
  }
  return phrase.replace(PUNCTUATION, ' ').trim();
}

function toAlternatives(phraseList: string): string {
  return phraseList
    .split(',')
    .map((phrase) => phrase.split('*').map(normalizePhrase).join('\\S*'))
    .join('|');
}

/** Matches text that contains one of the comma-separated phrases. `*` stands for the rest of a compound word. */
export function createSearchPattern(phraseList: string): RegExp {
  const phrases = phraseList
    .split(',')
    .map((phrase) => (UNSPACED_SCRIPT.test(phrase) ? `*${phrase}*` : phrase));
  return new RegExp(`(?:^| )(?:${toAlternatives(phrases.join())})(?= |$)`);
}

/** Matches text that equals one of the comma-separated phrases. */
export function createExactPattern(phraseList: string): RegExp {
  return new RegExp(`^(?:${toAlternatives(phraseList)})$`);
}
