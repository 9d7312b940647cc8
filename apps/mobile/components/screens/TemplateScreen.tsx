import { PROJECT_TEMPLATES, TEMPLATE_IDS } from '@lintel/budget';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { selectVisibleRecord } from '../../lib/store/recordSelectors';
import { useAppStore } from '../app/runtimeContext';
import { TemplateForm } from '../templates/TemplateForm';
import { MissingRecordScreen } from './MissingRecordScreen';
import { NotFoundScreen } from './NotFoundScreen';

const paramsSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS).nullable().catch(null),
  homeId: z.string().catch(''),
  name: z.string().trim().catch(''),
  startDate: z.string().date().nullable().catch(null),
});

export function TemplateScreen(): ReactElement {
  const { templateId, homeId, name, startDate } = paramsSchema.parse(useLocalSearchParams());
  const home = useAppStore((state) => selectVisibleRecord(state, 'home', homeId));

  if (templateId === null) return <NotFoundScreen />;
  if (!home) return <MissingRecordScreen noun="home" />;
  const template = PROJECT_TEMPLATES[templateId];
  return (
    <TemplateForm
      key={templateId}
      homeId={homeId}
      template={template}
      initialProject={{ name: name || template.name, startDate }}
    />
  );
}
