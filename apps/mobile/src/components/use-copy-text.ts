import { useDependencies } from '../dependencies';

/** Returns a function that copies `text` and shows the toast "`label` copied". */
export function useCopyText(): (label: string, text: string) => Promise<void> {
  const { clipboard, toasts } = useDependencies();
  return async (label, text) => {
    await clipboard.copyText(text);
    toasts.showToast(`${label} copied`);
  };
}
