import { PROJECT_TEMPLATES, TEMPLATE_IDS, type TemplateId } from '@lintel/budget';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Chip, Field, Row, type IconName } from '../ui';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  kitchen: 'restaurant-outline',
  bathroom: 'water-outline',
  'room-refresh': 'brush-outline',
  basement: 'layers-outline',
};

export function TemplatePicker({ onSelect }: { onSelect(templateId: TemplateId): void }): ReactElement {
  return (
    <Field label="Or start from a template">
      <Row wrap gap="xs" align="stretch">
        {TEMPLATE_IDS.map((templateId) => (
          <Chip
            key={templateId}
            label={PROJECT_TEMPLATES[templateId].name}
            aria-label={`${PROJECT_TEMPLATES[templateId].name} template`}
            icon={TEMPLATE_ICONS[templateId]}
            onPress={() => onSelect(templateId)}
            style={styles.chip}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
});
