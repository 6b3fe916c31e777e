import type { ReactElement, ReactNode } from 'react';
import { Text } from './text';

export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="caption" color="textMuted" align="center">
      {children}
    </Text>
  );
}

export function EstimatedRateNote(): ReactElement {
  return <Footnote>Rate estimated: some foreign amounts use the nearest earlier exchange rate.</Footnote>;
}
