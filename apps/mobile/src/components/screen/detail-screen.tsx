import type { ReactElement, ReactNode } from 'react';
import { Screen, type ScreenProps } from './screen';
import { ScrollContent, type ScrollContentProps } from './scroll-content';

interface DetailScreenProps extends ScreenProps, ScrollContentProps {
  /** An ActionBar. */
  footer?: ReactNode;
}

export function DetailScreen({ isRefreshable, footer, children, ...screenProps }: DetailScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollContent isRefreshable={isRefreshable}>{children}</ScrollContent>
      {footer}
    </Screen>
  );
}
