import { router } from 'expo-router';

import { currentDraft } from '@/store/draftStore';
import { useRecordsStore } from '@/store/recordsStore';

export const DRAFT_ROUTE = '/observation/draft';

/** A page opened by a link has nothing behind it. */
export const leavePage = () => (router.canGoBack() ? router.back() : router.replace('/'));

export const openCapture = () => router.navigate('/');

export const openRecord = (id: string) =>
  router.navigate({ pathname: '/observation/[id]', params: { id } });

/** The second of two quick taps must not replace the draft of the first. */
export function openDraft(start: () => void, go = router.navigate) {
  if (!currentDraft()) start();
  go(DRAFT_ROUTE);
}

export function openExport(exportIds: string[]) {
  useRecordsStore.setState({ exportIds });
  router.navigate('/export');
}
