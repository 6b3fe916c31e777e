import { groupThousands } from '@invoicing/domain/format-money';

/** "1 day", "1,200 days". */
export function formatCount(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatChoosePrompt(noun: string): string {
  return `Choose ${/^[aeiou]/.test(noun) ? 'an' : 'a'} ${noun}`;
}
