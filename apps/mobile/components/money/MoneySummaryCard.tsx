import { isOverBudget } from '@lintel/budget';
import type { ReactElement } from 'react';

import { spacing } from '../../constants/theme';
import type { Home } from '../../lib/api/generated/client';
import type { HomeMoneySummary } from '../../lib/store/forecastSelectors';
import { useMoney } from '../common/useMoney';
import { Button, Card, FittedAmount, Icon, Row, Stack, Text, useSheet } from '../ui';
import { ForecastBreakdown } from './ForecastBreakdown';
import { describeComparison, describeContingency, type ForecastStatus } from './forecastLabels';
import { SpendingSettingsForm } from './SpendingSettingsForm';

export function MoneySummaryCard({ home, summary }: { home: Home; summary: HomeMoneySummary }): ReactElement {
  const { totals, limitVarianceMinor, contingency } = summary;
  const money = useMoney();
  const showSheet = useSheet();
  const hasSettings = home.spendingLimitMinor !== null || contingency !== null;

  function openSettings(): void {
    void showSheet((close) => <SpendingSettingsForm home={home} totals={totals} onDone={close} />, {
      title: 'Limit and contingency',
      isScrollable: false,
    });
  }

  return (
    <Card>
      <Stack
        gap="xxs"
        accessible
        role="group"
        aria-label={`Heading for: ${money.formatAmount(totals.forecastMinor)}`}
      >
        <Text variant="section" color="textSecondary">
          Heading for
        </Text>
        <FittedAmount
          value={money.formatAmount(totals.forecastMinor)}
          variant="display"
          inset={spacing.lg + spacing.md}
        />
      </Stack>
      <Stack gap="xs">
        <StatusLine
          text={describeComparison(totals.forecastVarianceMinor, totals.budgetMinor, 'budget', money)}
          tone={isOverBudget(totals.forecastVarianceMinor) ? 'warning' : 'success'}
        />
        {contingency && <StatusLine {...describeContingency(contingency, money)} />}
        {home.spendingLimitMinor !== null && limitVarianceMinor !== null && (
          <StatusLine
            text={describeComparison(limitVarianceMinor, home.spendingLimitMinor, 'limit', money)}
            tone={limitVarianceMinor > 0 ? 'danger' : 'success'}
          />
        )}
      </Stack>
      <ForecastBreakdown totals={totals} />
      <Button
        variant="outline"
        label={hasSettings ? 'Edit limit and contingency' : 'Set a limit or contingency'}
        onPress={openSettings}
      />
    </Card>
  );
}

function StatusLine({ text, tone }: ForecastStatus): ReactElement {
  const needsAttention = tone !== 'success';
  return (
    <Row gap="xs">
      <Icon
        name={needsAttention ? 'alert-circle-outline' : 'checkmark-circle-outline'}
        size="sm"
        color={tone}
      />
      <Text variant="section" color={needsAttention ? tone : 'textSecondary'}>
        {text}
      </Text>
    </Row>
  );
}
