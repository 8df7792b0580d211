import { AppState } from 'react-native';

/** iOS's "inactive" (a system dialog, the control centre) still counts as in front. */
export const isInFront = () => AppState.currentState !== 'background';

export function onFrontChange(listener: (inFront: boolean) => void) {
  let wasInFront = isInFront();
  const subscription = AppState.addEventListener('change', (state) => {
    const inFront = state !== 'background';
    if (inFront !== wasInFront) listener(inFront);
    wasInFront = inFront;
  });
  return () => subscription.remove();
}
