import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useActions } from '../app/runtimeContext';
import { useRunAction } from '../common/useRunAction';
import { useSingleFlight } from '../forms/useSingleFlight';
import { Icon, Text, Touchable, useConfirm, useToast } from '../ui';

/** Google Play requires a way to report AI-generated content without leaving the app. */
export function ReportReplyButton({ replyId }: { replyId: string }): ReactElement {
  const { reportReply } = useActions();
  const confirm = useConfirm();
  const runAction = useRunAction();
  const runOnce = useSingleFlight();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);
  const label = isSending ? 'Sending report…' : 'Report reply';

  async function confirmReport(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Report this reply?',
      message:
        'Tell us if it’s offensive or unsafe. We’ll get this reply, its suggestions and which account reported it, but not the rest of the conversation.',
      confirmLabel: 'Send report',
    });
    if (!isConfirmed) return;
    setIsSending(true);
    if (await runAction(() => reportReply(replyId))) showToast('Reply reported. Thank you.');
    setIsSending(false);
  }

  return (
    <Touchable
      aria-label={label}
      disabled={isSending}
      onPress={() => void runOnce(confirmReport)}
      style={styles.button}
    >
      <Icon name="flag-outline" size="sm" color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
