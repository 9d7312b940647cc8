import type { PackEstimate } from '@lintel/budget';
import type { ReactElement } from 'react';

import { Card, Row, Text } from '../ui';
import { describePackUnit } from './calculatorLabels';

export function WorkingCard({ estimate }: { estimate: PackEstimate }): ReactElement {
  return (
    <Card tone="info">
      <Text aria-live="polite" variant="amount">
        You need {estimate.packCount} {describePackUnit(estimate)}
      </Text>
      {estimate.steps.map(({ label, formula }) => (
        <Row key={label} accessible wrap gap="xxs" justify="space-between">
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="captionStrong">{formula}</Text>
        </Row>
      ))}
    </Card>
  );
}
