import type { PropsWithChildren, ReactElement } from 'react';
import { Row } from './Row';

/** Lays out `StatTile` children two per row. */
export function StatGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}
