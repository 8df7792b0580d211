import { router } from 'expo-router';

import { useDraftStore } from '@/store/draftStore';
import { useRecordsStore } from '@/store/recordsStore';

/** A page opened by a link has nothing behind it. */
export const leavePage = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const openCapture = () => router.navigate('/');

export const openRecord = (id: string) =>
  router.navigate({ pathname: '/observation/[id]', params: { id } });

/** `start` gives the draft's id. The second of two quick taps finds the first one's draft, and starts none. */
export function openDraft(start: () => string, go = router.navigate) {
  const id = useDraftStore.getState().shownId ?? start();
  useDraftStore.setState({ shownId: id });
  go({ pathname: '/observation/draft', params: { id } });
}

export function openExport(exportIds: string[]) {
  useRecordsStore.setState({ exportIds });
  router.navigate('/export');
}
