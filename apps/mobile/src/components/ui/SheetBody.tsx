import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type FocusEvent, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { spacing } from '../../theme/theme';

/** A sheet's scrolling content. It keeps the focused field visible when the keyboard shrinks it. */
export function SheetBody({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focusedField = useRef<FocusEvent['target']>(null);

  const trackFocus = (event: FocusEvent): void => {
    // An enclosing sheet does not contain this field.
    event.stopPropagation();
    focusedField.current = event.target;
  };
  const revealFocusedField = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!content.current) return;
    focusedField.current?.measureLayout(content.current, (_left, top, _width, height) =>
      scrollView.current?.scrollTo({ y: Math.max(0, top + height + spacing.sm - layout.height), animated: false }),
    );
  };
  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View
        ref={content}
        collapsable={false}
        onFocus={trackFocus}
        onBlur={() => (focusedField.current = null)}
        style={style}
      >
        {children}
      </View>
    </ScrollView>
  );
}
