import { createContext, use, useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { space } from '@/theme';

type Keeper = { keep(view: View): () => void; refresh(view: View | null): void };

const KeeperContext = createContext<Keeper | null>(null);

/**
 * Props for a `View` that its page or sheet scrolls into view whenever `reason` changes, and keeps
 * there when the keyboard takes its room. Null is no reason. The latest to ask wins.
 */
export function useKeptInView(reason: string | null) {
  const keeper = use(KeeperContext);
  const ref = useRef<View>(null);
  useEffect(
    () => (reason !== null && ref.current ? keeper?.keep(ref.current) : undefined),
    [keeper, reason],
  );
  return { ref, collapsable: false, onLayout: () => keeper?.refresh(ref.current) };
}

type FormScrollProps = { children: ReactNode; contentStyle: StyleProp<ViewStyle> };

export function FormScroll({ children, contentStyle }: FormScrollProps) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const kept = useRef<View[]>([]);
  const visible = useRef({ top: 0, height: 0 });

  const reveal = useCallback(() => {
    if (!content.current) return;
    kept.current.at(-1)?.measureLayout(content.current, (_x, y, _width, height) => {
      const lowest = y + height + space.sm - visible.current.height;
      const top = Math.min(y, Math.max(visible.current.top, lowest));
      if (visible.current.height > 0 && top !== visible.current.top)
        scroll.current?.scrollTo({ y: top, animated: false });
    });
  }, []);

  const keeper = useMemo<Keeper>(
    () => ({
      keep(view) {
        kept.current.push(view);
        reveal();
        return () => void (kept.current = kept.current.filter((other) => other !== view));
      },
      refresh: (view) => view === kept.current.at(-1) && reveal(),
    }),
    [reveal],
  );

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
        <KeeperContext value={keeper}>{children}</KeeperContext>
      </View>
    </ScrollView>
  );
}
