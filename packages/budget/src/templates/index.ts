import { BASEMENT_TEMPLATE } from './basement';
import { BATHROOM_TEMPLATE } from './bathroom';
import { KITCHEN_TEMPLATE } from './kitchen';
import type { ProjectTemplate } from './projectTemplate';
import { ROOM_REFRESH_TEMPLATE } from './roomRefresh';

export * from './projectTemplate';

export const TEMPLATE_IDS = ['kitchen', 'bathroom', 'room-refresh', 'basement'] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const PROJECT_TEMPLATES: Record<TemplateId, ProjectTemplate> = {
  kitchen: KITCHEN_TEMPLATE,
  bathroom: BATHROOM_TEMPLATE,
  'room-refresh': ROOM_REFRESH_TEMPLATE,
  basement: BASEMENT_TEMPLATE,
};
