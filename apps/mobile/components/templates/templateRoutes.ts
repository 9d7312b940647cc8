import type { TemplateId } from '@lintel/budget';
import { router } from 'expo-router';

import type { ProjectInput } from '../../lib/actions/homeActions';

/** `draft` is what the New project form held when the template was chosen. */
export function openTemplate(templateId: TemplateId, homeId: string, draft: ProjectInput): void {
  router.navigate({
    pathname: '/templates/[templateId]',
    params: { templateId, homeId, name: draft.name, startDate: draft.startDate ?? '' },
  });
}
