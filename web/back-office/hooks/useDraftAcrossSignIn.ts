import type { UseFormReturnType } from '@mantine/form';
import { useEffect, useEffectEvent } from 'react';
import { useLocation } from 'react-router';
import { useSessionStore } from '../lib/session';

const draftByPath = new Map<string, unknown>();

/** An expired session replaces the page with sign-in. This restores the unsaved values of `form` afterwards. */
export function useDraftAcrossSignIn<Values, Output>(form: UseFormReturnType<Values, Output>): void {
  const { pathname } = useLocation();

  const restoreDraft = useEffectEvent(() => {
    if (draftByPath.has(pathname)) {
      form.setValues(draftByPath.get(pathname) as Values);
      draftByPath.delete(pathname);
    }
  });

  const saveDraftIfExpired = useEffectEvent(() => {
    if (useSessionStore.getState().signOutReason === 'unauthenticated' && form.isDirty()) {
      draftByPath.set(pathname, form.getValues());
    }
  });

  useEffect(() => {
    restoreDraft();
    return () => saveDraftIfExpired();
  }, []);
}
