import type { ReactElement } from 'react';

import { createStyles } from '../../constants/theme';
import { Icon, Text, Touchable } from '../ui';
import { openMoney } from './moneyRoutes';
import type { ForecastNotice } from './useForecastNotice';

/** The one-line form of `ForecastBanner`, for the bottom edge of a home card. */
export function ForecastLink({ homeId, notice }: { homeId: string; notice: ForecastNotice }): ReactElement {
  const styles = useStyles();
  const { title, status } = notice;
  return (
    <Touchable onPress={() => openMoney(homeId)} style={styles.link}>
      <Text variant="captionStrong" color={status.tone}>
        {`${title} · ${status.text}`}
      </Text>
      <Icon name="chevron-forward" size="sm" color={status.tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
