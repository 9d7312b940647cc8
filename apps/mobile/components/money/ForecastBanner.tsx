import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { Card, Icon, Stack, Text, useIsLargeText } from '../ui';
import { openMoney } from './moneyRoutes';
import type { ForecastNotice } from './useForecastNotice';

export function ForecastBanner({ homeId, notice }: { homeId: string; notice: ForecastNotice }): ReactElement {
  const { title, status, outstandingText } = notice;
  const isLargeText = useIsLargeText();
  return (
    <Card tone={status.tone} style={styles.banner} onPress={() => openMoney(homeId)}>
      <Stack fill gap="xxs">
        <Text variant="rowAmount" color={status.tone}>
          {title}
        </Text>
        <Text variant="caption" color={status.tone}>
          {`${status.text} · ${outstandingText}`}
        </Text>
      </Stack>
      {!isLargeText && <Icon name="chevron-forward" size="sm" color={status.tone} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.md },
});
