import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { selectProjectPath } from '../../lib/store/projectPathSelectors';
import { listMatches, type SearchDocument, type SearchMatch } from '../../lib/store/searchSelectors';
import { useAppStore } from '../app/runtimeContext';
import { KIND_ICONS, STATUS_LABELS } from '../items/itemLabels';
import { openItem } from '../navigation/routes';
import { Badge, ListRow } from '../ui';

const FIELD_LABELS: Record<SearchMatch['field'], string> = {
  supplier: 'Supplier',
  notes: 'Notes',
  checklistEntry: 'Checklist',
};

interface SearchResultRowProps {
  result: SearchDocument;
  terms: readonly string[];
}

export function SearchResultRow({ result, terms }: SearchResultRowProps): ReactElement {
  const { item } = result;
  const projectPath = useAppStore((state) => selectProjectPath(state, item.projectId));
  const matchCaptions = listMatches(result, terms).map(({ field, excerpt }) => ({
    text: `${FIELD_LABELS[field]}: ${excerpt}`,
    tone: 'info' as const,
  }));
  return (
    <ListRow
      icon={KIND_ICONS[item.kind]}
      title={item.title}
      captions={[projectPath, ...matchCaptions]}
      trailing={item.status === 'done' && <Badge label={STATUS_LABELS.done} tone="success" />}
      hasChevron
      onPress={() => {
        Keyboard.dismiss();
        openItem(item.id);
      }}
    />
  );
}
