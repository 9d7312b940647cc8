import type { ReactElement } from 'react';

import { useAppStore } from '../app/runtimeContext';
import { NEEDS_CONNECTION_MESSAGE } from '../common/describeError';
import { Banner } from '../ui';
import type { PurchaseNotice } from './premiumLabels';

/** The result of a payment stays visible when the connection drops, so both banners can show. */
export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice | null }): ReactElement {
  const isOnline = useAppStore((state) => state.isOnline);
  return (
    <>
      {notice && <Banner isInline {...notice} />}
      {!isOnline && notice?.message !== NEEDS_CONNECTION_MESSAGE && (
        <Banner isInline icon="cloud-offline-outline" message={NEEDS_CONNECTION_MESSAGE} />
      )}
    </>
  );
}
