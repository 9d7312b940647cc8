import { compareRecords } from '../store/entities';
import { buildMoveEdits } from './sortIndexes';

/** Returns the siblings a, b, c… with the given sort indexes. */
function createSiblings(...sortIndexes) {
  return sortIndexes.map((sortIndex, index) => ({ id: 'abcd'[index], sortIndex }));
}

function moveRecord(siblings, recordId, targetId) {
  const edits = buildMoveEdits('item', siblings, recordId, targetId);
  return siblings
    .map((sibling) => ({ ...sibling, ...edits.find((edit) => edit.recordId === sibling.id)?.fields }))
    .sort((first, second) => compareRecords('item', first, second));
}

function joinIds(siblings) {
  return siblings.map((sibling) => sibling.id).join('');
}

describe('buildMoveEdits', () => {
  it.each([
    ['d', 'a', 'dabc'],
    ['d', 'b', 'adbc'],
    ['a', 'c', 'bcad'],
    ['a', 'd', 'bcda'],
  ])('moves %s to the index of %s', (recordId, targetId, expectedOrder) => {
    expect(joinIds(moveRecord(createSiblings(0, 1, 2, 3), recordId, targetId))).toBe(expectedOrder);
  });

  it('changes only the sort index of the moved record', () => {
    expect(buildMoveEdits('item', createSiblings(0, 1, 2), 'c', 'b')).toEqual([
      { entity: 'item', operation: 'update', recordId: 'c', fields: { sortIndex: 0.5 } },
    ]);
  });

  it('moves a record between neighbours with equal sort indexes', () => {
    expect(joinIds(moveRecord(createSiblings(0, 0, 0, 0), 'd', 'b'))).toBe('adbc');
  });

  it('renumbers the siblings when no number lies between the neighbours', () => {
    expect(moveRecord(createSiblings(1, 1 + Number.EPSILON, 2), 'c', 'b')).toEqual([
      { id: 'a', sortIndex: 0 },
      { id: 'c', sortIndex: 1 },
      { id: 'b', sortIndex: 2 },
    ]);
  });

  it('keeps the order right through 200 moves that each halve the same interval', () => {
    let siblings = createSiblings(1, 2, 3);
    for (let moveIndex = 0; moveIndex < 200; moveIndex++) {
      const [first, second, third] = siblings;
      siblings = moveRecord(siblings, first.id, second.id);
      expect(joinIds(siblings)).toBe(joinIds([second, first, third]));
    }
  });

  it.each([
    ['the record is its own target', 'a', 'a'],
    ['the record is not a sibling', 'x', 'a'],
    ['the target is not a sibling', 'a', 'x'],
  ])('returns no edit when %s', (_condition, recordId, targetId) => {
    expect(buildMoveEdits('item', createSiblings(0, 1), recordId, targetId)).toEqual([]);
  });
});
