import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { selectIsPremium } from '../../lib/store/premiumSelectors';
import { useActions, useAppStore } from '../app/runtimeContext';
import { useSingleFlight } from '../forms/useSingleFlight';
import { useToast } from '../ui';
import { describePurchaseError, describeRestoreResult, type PurchaseNotice } from './premiumLabels';

type PurchaseOperation = 'buy' | 'restore';

interface PurchaseFlow {
  runningOperation: PurchaseOperation | null;
  /** The result of the last operation. The caller shows it, because the sheet's Modal covers toasts. */
  notice: PurchaseNotice | null;
  runOperation(operation: PurchaseOperation): Promise<void>;
}

/** An operation continues when its component unmounts, and then reports in a toast. */
export function usePurchaseFlow(): PurchaseFlow {
  const { buyPremium, restorePremium } = useActions();
  const isPremium = useAppStore(selectIsPremium);
  const runOnce = useSingleFlight();
  const showToast = useToast();
  const [runningOperation, setRunningOperation] = useState<PurchaseOperation | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function requestOperation(operation: PurchaseOperation): Promise<PurchaseNotice | null> {
    if (operation === 'restore') {
      return describeRestoreResult({ isFound: await restorePremium(), wasPremium: isPremium });
    }
    await buyPremium();
    return null;
  }

  function showNotice(newNotice: PurchaseNotice): void {
    if (!isMounted.current) return showToast(newNotice.message);
    setNotice(newNotice);
    AccessibilityInfo.announceForAccessibility(newNotice.message);
  }

  function runOperation(operation: PurchaseOperation): Promise<void> {
    return runOnce(async () => {
      setRunningOperation(operation);
      setNotice(null);
      const newNotice = await requestOperation(operation).catch(describePurchaseError);
      setRunningOperation(null);
      if (newNotice) showNotice(newNotice);
    });
  }

  return { runningOperation, notice, runOperation };
}
