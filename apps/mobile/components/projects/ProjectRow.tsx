import type { ReactElement } from 'react';

import type { Project } from '../../lib/api/generated/client';
import { toIsoDate } from '../../lib/format/dates';
import { selectProjectTotals } from '../../lib/store/totalsSelectors';
import { buildAccessibilityActionProps } from '../common/accessibilityActions';
import { useFocusedAppStore } from '../common/useFocusedAppStore';
import { useFormatDate } from '../common/useFormatDate';
import { useMoney } from '../common/useMoney';
import { useReorderableRow } from '../common/useReorderableRow';
import { VarianceBadge } from '../common/VarianceBadge';
import { openProject } from '../navigation/routes';
import { ListRow, MenuButton } from '../ui';
import { useProjectMenuOptions } from './useProjectMenuOptions';

export function ProjectRow({ project, now }: { project: Project; now: number }): ReactElement {
  const totals = useFocusedAppStore((state) => selectProjectTotals(state, project.id));
  const money = useMoney();
  const formatDate = useFormatDate();
  const { startDrag, moveOptions, isLast } = useReorderableRow();
  const options = [...moveOptions, ...useProjectMenuOptions(project)];

  const { name, startDate } = project;
  const hasItems = totals.itemCount > 0;
  const amountsText = `${money.formatAmount(totals.actualMinor)} of ${money.formatAmount(totals.budgetMinor)}`;
  const progressText = hasItems ? `${totals.percentDone}% done` : 'No items yet';
  const startText =
    startDate && `${startDate < toIsoDate(now) ? 'started' : 'starts'} ${formatDate(startDate, 'date')}`;

  return (
    <ListRow
      title={name}
      captions={[hasItems && amountsText, startText ? `${progressText} · ${startText}` : progressText]}
      trailing={hasItems && <VarianceBadge varianceMinor={totals.varianceMinor} />}
      trailingAction={
        <MenuButton
          variant="plain"
          icon="ellipsis-vertical"
          color="placeholder"
          label={`Actions for ${name}`}
          title={name}
          options={options}
        />
      }
      hasDivider={!isLast}
      onPress={() => openProject(project.id)}
      onLongPress={startDrag}
      {...buildAccessibilityActionProps(options)}
    />
  );
}
