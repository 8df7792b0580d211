import { createContext, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { space } from '@/theme';

/** A field tells its scroll view that it has the focus, or with null that it has lost it. */
export const FocusContext = createContext<(field: View | null) => void>(() => undefined);

type FormScrollProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

/** Keeps the focused field and its error in view when the keyboard or the content takes its room. */
export function FormScroll({ children, contentStyle }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View | null>(null);
  const visible = useRef({ top: 0, height: 0 });

  function reveal() {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const lowest = y + height + space.sm - visible.current.height;
      const top = Math.min(y, Math.max(visible.current.top, lowest));
      if (visible.current.height > 0 && top !== visible.current.top)
        scroll.current?.scrollTo({ y: top, animated: false });
    });
  }

  function onFocus(field: View | null) {
    focused.current = field;
    reveal();
  }

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    visible.current.height = nativeEvent.layout.height;
    reveal();
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => (visible.current.top = nativeEvent.contentOffset.y)}
      ref={scroll}
      scrollEventThrottle={32}
      tabIndex={0}
    >
      <View collapsable={false} ref={content} style={contentStyle}>
        <FocusContext value={onFocus}>{children}</FocusContext>
      </View>
    </ScrollView>
  );
}
