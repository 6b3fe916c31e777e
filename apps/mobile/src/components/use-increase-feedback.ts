import { useEffect, useRef } from 'react';
import { useDependencies } from '../dependencies';

/** Plays the success haptic whenever `value` rises while the component is mounted. */
export function useIncreaseFeedback(value: number): void {
  const { haptics } = useDependencies();
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (value > previousValueRef.current) {
      haptics.playFeedback('success');
    }
    previousValueRef.current = value;
  }, [haptics, value]);
}
