export interface Toasts {
  /** A short confirmation such as "Link copied". A toast is easy to miss, so it never reports an error. */
  showToast: (title: string) => void;
}
