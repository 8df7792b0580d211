import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import type { Covering } from './covering.types';

function HiddenWhenCovered({ children }: { children: ReactElement }) {
  const visibility = useIsFocused() ? undefined : 'hidden';
  return <div style={{ display: 'contents', visibility }}>{children}</div>;
}

/**
 * A covered screen keeps its layout, as on a phone. Under a card it would get `display: none`, where
 * FlashList measures every row as empty and renders until React gives up.
 */
export const covering: Covering = {
  presentation: 'transparentModal',
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
