export interface DialogContent {
  title: string;
  message?: string;
}

export interface ConfirmationOptions extends DialogContent {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirmAction: (options: ConfirmationOptions) => Promise<boolean>;
  showAlert: (content: DialogContent) => void;
}
