import type { DialogContent, Dialogs } from '../../src/ports/dialogs';
import type { Toasts } from '../../src/ports/toasts';

const TOAST_DURATION_MS = 2000;
const PANEL_STYLE = 'border:0;border-radius:16px;font:15px system-ui;color-scheme:light dark;overflow-wrap:anywhere';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  style: string,
  text = '',
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.style.cssText = style;
  element.textContent = text;
  return element;
}

/** Resolves to the label of the pressed button, or to an empty string when the dialog is dismissed. */
export function openDialog(
  { title, message }: DialogContent,
  buttonLabels: string[],
  input?: HTMLElement,
): Promise<string> {
  const form = createElement('form', 'display:flex;flex-wrap:wrap;gap:8px;justify-content:end;margin-top:16px');
  form.method = 'dialog';
  for (const label of buttonLabels) {
    const button = createElement(
      'button',
      'min-height:44px;padding:0 16px;border:0;border-radius:12px;font:inherit',
      label,
    );
    button.value = label;
    form.append(button);
  }
  const dialog = createElement('dialog', `${PANEL_STYLE};width:264px;padding:20px`);
  dialog.append(
    createElement('h3', 'margin:0 0 8px', title),
    input ?? createElement('div', 'white-space:pre-wrap', message),
    form,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogs: Dialogs = {
  confirmAction: async ({ confirmLabel, cancelLabel = 'Cancel', ...content }) =>
    (await openDialog(content, [cancelLabel, confirmLabel])) === confirmLabel,
  showAlert(content) {
    void openDialog(content, ['OK']);
  },
};

export const browserToasts: Toasts = {
  showToast(title) {
    const position = 'position:fixed;left:50%;bottom:96px;translate:-50%;pointer-events:none';
    const toast = createElement(
      'output',
      `${PANEL_STYLE};${position};padding:12px 16px;background:#333;color:#fff`,
      title,
    );
    document.body.append(toast);
    setTimeout(() => {
      toast.remove();
    }, TOAST_DURATION_MS);
  },
};
