import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Row } from './Row';

const MIN_COLUMN_WIDTH = 148;

/** Places fields in equal columns, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { fontScale } = useWindowDimensions();
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale };
  return (
    <Row wrap align="flex-start" style={{ rowGap: spacing.md }}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </Row>
  );
}
