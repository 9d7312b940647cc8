import { parseReplyText, removeMarkup } from './replyText';

const parseLine = (text: string) => parseReplyText(text)[0][0];

it.each(['One\nTwo\n\nThree', '\r\nOne\r\nTwo\r\n \r\n\r\nThree\r\n'])(
  'splits %j into paragraphs',
  (text) => {
    const paragraphs = parseReplyText(text).map((lines) => lines.map(({ runs }) => runs[0].text));

    expect(paragraphs).toEqual([['One', 'Two'], ['Three']]);
  },
);

it.each([
  ['- Tile', '•', false],
  ['* Tile', '•', false],
  ['12. Tile', '12.', false],
  ['   - Tile', '•', true],
])('parses %j as a list item', (text, marker, isNested) => {
  expect(parseReplyText(`List:\n${text}`)[0][1]).toEqual({
    marker,
    isNested,
    runs: [{ text: 'Tile', isBold: false }],
  });
});

it('parses bold runs', () => {
  expect(parseLine('**A** or **oak veneer**').runs).toEqual([
    { text: 'A', isBold: true },
    { text: ' or ', isBold: false },
    { text: 'oak veneer', isBold: true },
  ]);
});

it('parses a heading as a bold line', () => {
  expect(parseLine('## Next steps').runs).toEqual([{ text: 'Next steps', isBold: true }]);
});

it.each(['<b>Tile</b>', '[Shop](https://example.com)', '2 ** 3 ** 4', '**unclosed', '1.5 m', '-5 degrees'])(
  'keeps %j as literal text',
  (text) => {
    expect(parseLine(text)).toEqual({ marker: null, isNested: false, runs: [{ text, isBold: false }] });
  },
);

it('removes markup for a preview', () => {
  expect(removeMarkup('Ideas:\n\n- **Warm** oak')).toBe('Ideas: Warm oak');
});
