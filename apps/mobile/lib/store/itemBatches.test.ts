import { calculateMoneySummary, calculateProjectForecast, calculateProjectTotals } from '@lintel/budget';
import fc from 'fast-check';
import range from 'lodash/range';

import { ITEM_DEFAULTS } from '../actions/itemActions';
import { listExpectedReminders } from '../reminders/expectedReminders';
import { createAppStore } from './appStore';
import { selectProjectBatches } from './batchSelectors';
import { ENTITIES, mapEntities } from './entities';
import { selectHomeForecast, selectMoneySummary, selectProjectForecast } from './forecastSelectors';
import { MAX_BATCH_SIZE } from './itemBatches';
import { selectScheduledPayments } from './paymentSelectors';
import { selectChildren, selectHomes, selectVisibleProjects } from './recordSelectors';
import { selectHasOpenDueDate, selectHasOpenReminder } from './reminderSelectors';
import { RecordIndex } from './tables';
import { selectHomeTotals, selectProjectTotals } from './totalsSelectors';
import { selectNextUpcomingRow, selectUpcomingRows } from './upcomingSelectors';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';
const HOME_IDS = ['home-0', 'home-1'];
const PROJECT_IDS = ['project-0', 'project-1'];
const INITIAL_STATE = { ...createAppStore().getState(), account: { user: { currency: 'USD' } } };

const DEFAULT_FIELDS = {
  home: { spendingLimitMinor: null, contingencyPercent: 10, sortIndex: 0 },
  project: { homeId: 'home-0', name: 'Kitchen', sortIndex: 0 },
  item: { ...ITEM_DEFAULTS, projectId: 'project-0', kind: 'task', title: 'Tiling', budgetMinor: 1 },
  checklistEntry: { done: true, sortIndex: 0 },
  payment: { kind: 'payment', status: 'paid', amountMinor: 1, note: '', createdAt: TIMESTAMP },
};

/** Undefined `fields` remove the record, as discarding its `create` does. */
function buildChange(entity, id, fields) {
  return { entity, id, record: fields && { id, deletedAt: null, ...DEFAULT_FIELDS[entity], ...fields } };
}

/** Returns a function that applies changes to one index, and returns the resulting state. */
function createStateUpdater() {
  const index = new RecordIndex();
  return (changes) => {
    const changesByEntity = mapEntities(() => new Map());
    for (const { entity, id, record } of changes) changesByEntity[entity].set(id, record);
    index.applyChanges(changesByEntity);
    return { ...INITIAL_STATE, tables: index.getTables() };
  };
}

/** The first project has two batches, of which the second holds one item. */
const INITIAL_CHANGES = [
  ...HOME_IDS.map((id) => buildChange('home', id, {})),
  ...PROJECT_IDS.map((id) => buildChange('project', id, {})),
  ...range(MAX_BATCH_SIZE + 1).map((sortIndex) => buildChange('item', `item-${sortIndex}`, { sortIndex })),
];

function generateChanges(entity, ids, fields) {
  const deletedAt = fc.constantFrom(null, null, null, TIMESTAMP);
  return fc
    .tuple(ids, fc.option(fc.record({ ...fields, deletedAt }), { nil: undefined, freq: 10 }))
    .map(([id, values]) => buildChange(entity, id, values));
}

const amounts = fc.nat(1_000);
const homeIds = fc.constantFrom(...HOME_IDS);
const projectIds = fc.constantFrom(...PROJECT_IDS);
const itemIds = fc.constantFrom('item-0', `item-${MAX_BATCH_SIZE - 1}`, `item-${MAX_BATCH_SIZE}`, 'item-new');
const childIds = fc.constantFrom('child-0', 'child-1', 'child-2');

/** Ids repeat and parents vary, so a sequence has moves, deletes, restores and children before parents. */
const recordChanges = fc.oneof(
  fc.oneof(
    generateChanges('home', homeIds, { spendingLimitMinor: fc.option(amounts) }),
    generateChanges('project', projectIds, { homeId: homeIds, name: fc.constantFrom('Kitchen', 'Attic') }),
  ),
  generateChanges('item', itemIds, {
    projectId: projectIds,
    sortIndex: fc.constantFrom(-1, MAX_BATCH_SIZE - 1, MAX_BATCH_SIZE),
    kind: fc.constantFrom('task', 'material'),
    status: fc.constantFrom('todo', 'in_progress', 'done'),
    supplier: fc.constantFrom('', 'Volt', 'VOLT'),
    budgetMinor: amounts,
    actualMinor: fc.option(amounts),
    dueAt: fc.constantFrom(null, TIMESTAMP, '2027-03-01T00:00:00.000Z'),
    reminderOffsetMin: fc.constantFrom(null, 0, 60),
  }),
  generateChanges('checklistEntry', childIds, { itemId: itemIds, done: fc.boolean() }),
  generateChanges('payment', childIds, {
    itemId: itemIds,
    kind: fc.constantFrom('payment', 'refund'),
    status: fc.constantFrom('paid', 'scheduled'),
    amountMinor: amounts,
    date: fc.constantFrom('2027-01-31', '2027-02-01'),
  }),
);

/** Calls `assertState` after each random step, so that every step starts from memoized results. */
function assertStateProperty(assertState) {
  const steps = fc.array(fc.array(recordChanges, { minLength: 1, maxLength: 3 }), { minLength: 10 });
  fc.assert(
    fc.property(steps, (changeLists) => {
      const updateState = createStateUpdater();
      for (const changes of [INITIAL_CHANGES, ...changeLists]) assertState(updateState(changes));
    }),
    { seed: 1, numRuns: 50 },
  );
}

/** Reads the record tables, without batches. */
function readRecords(state, projects) {
  return {
    items: projects.flatMap(({ id }) => selectChildren(state, 'item', id)),
    getEntries: ({ id }) => selectChildren(state, 'checklistEntry', id),
    getPayments: ({ id }) => selectChildren(state, 'payment', id),
  };
}

/** Returns the same records in a new index, for which no batch is memoized. */
function rebuildState({ tables }) {
  return createStateUpdater()(
    ENTITIES.flatMap((entity) =>
      tables[entity].listRecords().map((record) => ({ entity, id: record.id, record })),
    ),
  );
}

describe('batch identity', () => {
  it.each([
    ['item', 'item-0', { sortIndex: 0, budgetMinor: 2 }],
    ['checklistEntry', 'child-0', { itemId: 'item-0' }],
    ['payment', 'child-0', { itemId: 'item-0' }],
  ])('changes only for the batch of a changed %s', (entity, id, fields) => {
    const updateState = createStateUpdater();
    const initialBatches = selectProjectBatches(updateState(INITIAL_CHANGES), 'project-0');

    const batches = selectProjectBatches(updateState([buildChange(entity, id, fields)]), 'project-0');

    expect(batches.map((batch) => initialBatches.includes(batch))).toEqual([false, true]);
  });
});

describe('after any changes, a fresh calculation equals', () => {
  it('the totals and the forecast of each project', () => {
    assertStateProperty((state) => {
      for (const project of selectVisibleProjects(state)) {
        const { items, getEntries, getPayments } = readRecords(state, [project]);
        expect(selectProjectTotals(state, project.id)).toEqual(calculateProjectTotals(items, getEntries));
        expect(selectProjectForecast(state, project.id)).toEqual(
          calculateProjectForecast(items, getPayments),
        );
      }
    });
  });

  it('the totals, the forecast and the money summary of each home', () => {
    assertStateProperty((state) => {
      for (const home of selectHomes(state)) {
        const { items, getEntries, getPayments } = readRecords(
          state,
          selectChildren(state, 'project', home.id),
        );
        expect(selectHomeTotals(state, home.id)).toEqual(calculateProjectTotals(items, getEntries));
        expect(selectHomeForecast(state, home.id)).toEqual(calculateProjectForecast(items, getPayments));
        expect(selectMoneySummary(state, home)).toEqual(calculateMoneySummary(home, items, getPayments));
      }
    });
  });

  it('the scheduled payments', () => {
    assertStateProperty((state) => {
      const { items, getPayments } = readRecords(state, selectVisibleProjects(state));
      const expectedPayments = items.flatMap(getPayments).filter(({ status }) => status === 'scheduled');
      expect(selectScheduledPayments(state)).toEqual(expectedPayments);
    });
  });

  it('the next upcoming row', () => {
    assertStateProperty((state) => {
      expect(selectNextUpcomingRow(state)).toEqual(selectUpcomingRows(rebuildState(state))[0]);
    });
  });

  it.each([
    ['the reminders', (state) => listExpectedReminders(state, 'en-US')],
    ['the upcoming rows', selectUpcomingRows],
    ['the open due date flag', selectHasOpenDueDate],
    ['the open reminder flag', selectHasOpenReminder],
  ])('%s', (_description, selectValue) => {
    assertStateProperty((state) => {
      expect(selectValue(state)).toEqual(selectValue(rebuildState(state)));
    });
  });
});
