import { usePreventRemove, useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useCloseScreen } from '../screen/close-button';
import { useConfirmDiscard } from '../use-confirm-discard';

/** Leaves the form without a confirmation: goes back, or replaces the form with `nextHref`. */
export type CloseForm = (nextHref?: Href) => void;

/**
 * Intercepts the close button, the back gesture and Android's back button. They ask for a confirmation
 * while `isDirty`, and do nothing while `isSubmitting`, so that the user sees the outcome of a save.
 */
export function useDiscardGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }): CloseForm {
  const router = useRouter();
  const closeScreen = useCloseScreen();
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);

  const disablePrevention = usePreventRemove((isDirty || isSubmitting) && !isClosing, ({ repeat }) => {
    if (!isSubmitting) {
      void confirmDiscard(() => {
        setIsClosing(true);
        repeat();
      });
    }
  });

  return (nextHref) => {
    setIsClosing(true);
    disablePrevention();
    if (nextHref === undefined) {
      closeScreen();
    } else {
      router.replace(nextHref);
    }
  };
}
