import { weakMapMemoize } from 'reselect';

import type { ChecklistEntry, Item, Project } from '../api/generated/client';
import { createExcerpt, normalizeSearchText } from '../format/searchText';
import type { AppState } from './appStore';
import { selectVisibleProjects } from './recordSelectors';
import type { Tables } from './tables';

export interface SearchDocument {
  item: Item;
  entries: readonly ChecklistEntry[];
  normalizedTitle: string;
  /** The title, the supplier, the notes and the checklist entries. */
  normalizedText: string;
}

export interface SearchMatch {
  field: 'supplier' | 'notes' | 'checklistEntry';
  excerpt: string;
}

const getSearchDocument = weakMapMemoize(
  (item: Item, entries: readonly ChecklistEntry[]): SearchDocument => ({
    item,
    entries,
    normalizedTitle: normalizeSearchText(item.title),
    normalizedText: normalizeSearchText(
      [item.title, item.supplier, item.notes, ...entries.map((entry) => entry.text)].join('\n'),
    ),
  }),
);

const listSearchDocuments = weakMapMemoize(
  (projects: readonly Project[], items: Tables['item'], entries: Tables['checklistEntry']) =>
    projects
      .flatMap((project) => items.listChildren(project.id))
      .map((item) => getSearchDocument(item, entries.listChildren(item.id))),
);

/** Returns a document for each visible item. After an edit, only that item's text is normalized again. */
export function selectSearchDocuments(state: AppState): readonly SearchDocument[] {
  return listSearchDocuments(selectVisibleProjects(state), state.tables.item, state.tables.checklistEntry);
}

/** Returns the documents that contain every term, those that do so in the title first. */
export function filterDocuments(
  documents: readonly SearchDocument[],
  terms: readonly string[],
): SearchDocument[] {
  if (terms.length === 0) return [];
  const containsEveryTerm = (text: string): boolean => terms.every((term) => text.includes(term));
  const results = documents.filter((document) => containsEveryTerm(document.normalizedText));
  return [
    ...results.filter((document) => containsEveryTerm(document.normalizedTitle)),
    ...results.filter((document) => !containsEveryTerm(document.normalizedTitle)),
  ];
}

/** Returns the first occurrence, in the other fields, of each term that the title lacks. */
export function listMatches(
  { item, entries, normalizedTitle }: SearchDocument,
  terms: readonly string[],
): SearchMatch[] {
  const sources = [
    { field: 'supplier' as const, text: item.supplier },
    { field: 'notes' as const, text: item.notes },
    ...entries.map(({ text }) => ({ field: 'checklistEntry' as const, text })),
  ];
  const matches: SearchMatch[] = [];
  let remainingTerms = terms.filter((term) => !normalizedTitle.includes(term));
  for (const { field, text } of sources) {
    const foundTerms = remainingTerms.filter((term) => normalizeSearchText(text).includes(term));
    if (foundTerms.length > 0) matches.push({ field, excerpt: createExcerpt(text, foundTerms) });
    remainingTerms = remainingTerms.filter((term) => !foundTerms.includes(term));
  }
  return matches;
}
