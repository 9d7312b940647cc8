import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';

interface FieldScroll<Name> {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The row must be a direct child of the scroll view. */
  recordRowLayout(names: Name[], event: LayoutChangeEvent): void;
  scrollToField(name: Name): void;
}

/** Scrolls to a field by name. Focusing it is not enough, since it may have the focus already. */
export function useFieldScroll<Name>(): FieldScroll<Name> {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsByName = useRef(new Map<Name, number>());
  return {
    scrollViewRef,
    recordRowLayout: (names, event) => {
      for (const name of names) offsetsByName.current.set(name, event.nativeEvent.layout.y - spacing.lg);
    },
    scrollToField: (name) => scrollViewRef.current?.scrollTo({ y: offsetsByName.current.get(name) ?? 0 }),
  };
}
