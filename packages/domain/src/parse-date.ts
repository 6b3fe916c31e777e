import { getDateParts, getLagosDate } from './dates.ts';
import { MONTH_NAMES } from './format-date.ts';

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:[\d:.]+(Z|[+-]\d\d:\d\d)$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s+/;
const TIME_PATTERN = /(t|,?\s+)\d{1,2}:\d\d(:\d\d(\.\d+)?)?(\s*[ap]m)?$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;

function parseMonth(text: string): number {
  if (/^\d{1,2}$/.test(text)) {
    return Number(text);
  }
  return text.length < 3 ? 0 : MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(text)) + 1;
}

function buildDate(yearText: string, monthText: string, dayText: string): string | null {
  if (!/^(20)?\d\d$/.test(yearText) || !/^\d{1,2}$/.test(dayText)) {
    return null;
  }
  const month = parseMonth(monthText);
  const date = getLagosDate(new Date(Date.UTC(2000 + (Number(yearText) % 100), month - 1, Number(dayText))));
  // Date.UTC carries an overflow, as of 31 February, into another month.
  return getDateParts(date).month === month ? date : null;
}

/** Parses a date from 2000 to 2099: day first ("05/03/2026", "5 Mar 26"), year first, or "March 5, 2026". */
export function parseDate(text: string): string | null {
  const trimmedText = text.trim();
  if (TIMESTAMP_PATTERN.test(trimmedText)) {
    const isValid = parseDate(trimmedText.slice(0, 10)) !== null && !Number.isNaN(Date.parse(trimmedText));
    return isValid ? getLagosDate(new Date(trimmedText)) : null;
  }

  const dateText = trimmedText
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
  const [first = '', second = '', third = '', ...extraParts] = dateText.split(/[\s,./-]+/);
  if (extraParts.length > 0) {
    return null;
  }
  if (/^\d{4}$/.test(first)) {
    return buildDate(first, second, third);
  }
  return /^\d/.test(first) ? buildDate(third, second, first) : buildDate(third, first, second);
}
