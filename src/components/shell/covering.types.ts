import type { ReactElement } from 'react';

/** How a screen is put away while another covers it. */
export type Covering = {
  presentation: 'card' | 'transparentModal';
  screenLayout?(props: { children: ReactElement }): ReactElement;
};
