let tapCount = 0;

export function recordTap() {
  tapCount += 1;
}

/** Returns the number of controls and dialog buttons that `performJob` presses. Typing is not counted. */
export async function countTaps(performJob: () => Promise<unknown>) {
  const initialTapCount = tapCount;
  await performJob();
  return tapCount - initialTapCount;
}
