import { getSupplierKey } from '@lintel/budget';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { weakMapMemoize } from 'reselect';

import type { Project } from '../api/generated/client';
import { normalizeSearchText, parseSearchTerms } from '../format/searchText';
import type { AppState } from './appStore';
import { selectVisibleProjects } from './recordSelectors';
import type { Tables } from './tables';

const MAX_SUGGESTION_COUNT = 6;

const listSupplierNames = weakMapMemoize(
  (projects: readonly Project[], items: Tables['item'], quotes: Tables['quote']) => {
    const records = projects
      .flatMap((project) => items.listChildren(project.id))
      .flatMap((item) => [item, ...quotes.listChildren(item.id)])
      .filter(({ supplier }) => supplier !== '');
    const names = orderBy(records, 'updatedAt', 'desc').map(({ supplier }) => supplier);
    return uniqBy([...new Set(names)], getSupplierKey);
  },
);

/** Returns the distinct suppliers of visible items and their quotes, most recently used first. */
export function selectSupplierNames(state: AppState): readonly string[] {
  return listSupplierNames(selectVisibleProjects(state), state.tables.item, state.tables.quote);
}

/** Returns the first names that contain every word of `text`, and none once `text` is one of them. */
export function suggestSuppliers(names: readonly string[], text: string): string[] {
  if (names.includes(text.trim())) return [];
  const terms = parseSearchTerms(text);
  return names
    .filter((name) => terms.every((term) => normalizeSearchText(name).includes(term)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
