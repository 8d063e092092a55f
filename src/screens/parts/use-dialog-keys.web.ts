import { useLayoutEffect } from 'react';

/** Escape dismisses a dialog, and the focus returns to what opened it. */
export function useDialogKeys(onDismiss: () => void): void {
  useLayoutEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => void (key === 'Escape' && onDismiss());
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  }, [onDismiss]);
  useLayoutEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    // The screen is inert until this render is over.
    return () => queueMicrotask(() => opener?.focus({ preventScroll: true }));
  }, []);
}
