import { use, type ComponentProps, type ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { contentStyles, FooterHeightContext } from './screenLayout';

/** Space below the caret for the rest of the field and its error message, hint or row of suggestions. */
const CARET_MARGIN = 80;

/** Scrolls the focused field clear of the keyboard and of the enclosing `Screen`'s footer. */
export function FormScrollView({
  contentContainerStyle,
  ...scrollProps
}: ComponentProps<typeof KeyboardAwareScrollView>): ReactElement {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyles.stack, contentContainerStyle]}
      {...scrollProps}
    />
  );
}
