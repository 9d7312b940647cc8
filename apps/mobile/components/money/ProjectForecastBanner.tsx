import type { ReactElement } from 'react';

import { useAppStore } from '../app/runtimeContext';
import { ForecastBanner } from './ForecastBanner';
import { useProjectForecastNotice } from './useForecastNotice';

/** Shows the project's forecast, and opens the Money screen of its home. */
export function ProjectForecastBanner({ projectId }: { projectId: string }): ReactElement | null {
  const homeId = useAppStore((state) => state.tables.project.getRecord(projectId)?.homeId);
  const notice = useProjectForecastNotice(projectId);
  return homeId && notice ? <ForecastBanner homeId={homeId} notice={notice} /> : null;
}
