import { toast } from 'burnt';
import type { Toasts } from '../ports/toasts';

const DURATION_SECONDS = 2;

export const nativeToasts: Toasts = {
  showToast(title) {
    toast({ title, preset: 'done', duration: DURATION_SECONDS });
  },
};
