import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCurrencyName } from '../../lib/account/currencyText';
import { useOpenPrivacyPolicy } from '../account/useOpenPrivacyPolicy';
import { useAppStore, useServices } from '../app/runtimeContext';
import { AppScreen } from '../common/AppScreen';
import { ExportAccountRow } from '../export/ExportAccountRow';
import { PremiumStatus } from '../premium/PremiumStatus';
import { NotificationStatusRows } from '../reminders/NotificationStatusRows';
import { DeleteAccountButton } from '../settings/DeleteAccountButton';
import { SettingsSection } from '../settings/SettingsSection';
import { SignOutButton } from '../settings/SignOutButton';
import { SyncStatusRows } from '../sync/SyncStatusRows';
import { Icon, ListRow, ScreenScrollView, Stack, Text } from '../ui';

export function SettingsScreen(): ReactElement | null {
  const user = useAppStore((state) => state.account?.user);
  const { appVersion } = useServices();
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  if (!user) return null;

  return (
    <AppScreen title="Settings">
      <ScreenScrollView>
        <SettingsSection title="Account">
          <ListRow icon="person-outline" title="Signed in as" captions={[user.email]} />
        </SettingsSection>
        <SettingsSection title="Premium">
          <PremiumStatus />
        </SettingsSection>
        <SettingsSection title="Preferences">
          <ListRow
            icon="cash-outline"
            title="Currency"
            captions={[formatCurrencyName(user.currency)]}
            hasChevron
            onPress={() => router.navigate('/currency')}
          />
          <NotificationStatusRows />
        </SettingsSection>
        <SettingsSection title="Sync">
          <SyncStatusRows />
        </SettingsSection>
        <SettingsSection title="Your data">
          <ListRow
            icon="trash-outline"
            title="Recently deleted"
            hasChevron
            onPress={() => router.navigate('/recently-deleted')}
          />
          <ExportAccountRow />
        </SettingsSection>
        <SettingsSection title="About">
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy policy"
            titleAccessory={<Icon name="open-outline" size="sm" color="placeholder" />}
            onPress={openPrivacyPolicy}
          />
          <ListRow
            icon="information-circle-outline"
            title="Version"
            trailing={<Text color="textSecondary">{appVersion}</Text>}
          />
        </SettingsSection>
        <Stack gap="xs">
          <SignOutButton />
          <DeleteAccountButton />
        </Stack>
      </ScreenScrollView>
    </AppScreen>
  );
}
