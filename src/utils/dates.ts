import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { dates } from '../i18n/en/dates';

/** An ISO 8601 string, milliseconds since the epoch, or a date. */
type Timestamp = string | number | Date;

const MAX_RELATIVE_DAYS = 30;

/** From `{ value: '01', label: 'January' }` to December. */
export const MONTH_OPTIONS = Array.from({ length: 12 }, (_, monthIndex) => {
  const date = new Date(2000, monthIndex);
  return { value: format(date, 'MM'), label: format(date, 'MMMM') };
});

/** "7 Jan 2027" */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM yyyy');
}

/** "7 Jan" */
export function formatDayAndMonth(timestamp: Timestamp): string {
  return format(timestamp, 'd MMM');
}

/** "9:38 AM" */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'p');
}

/** "7 Jan 2027, 9:38 AM" */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}

/** "just now", "2 min ago", "3h ago", "5d ago", then the date. */
export function formatRelativeTime(
  timestamp: Timestamp,
  now: Timestamp = Date.now(),
): string {
  const minutes = differenceInMinutes(now, timestamp);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) {
    return dates.justNow;
  }
  if (hours < 1) {
    return dates.minutesAgo(minutes);
  }
  if (days < 1) {
    return dates.hoursAgo(hours);
  }
  return days <= MAX_RELATIVE_DAYS
    ? dates.daysAgo(days)
    : formatDate(timestamp);
}

/** "2024-03" becomes "Mar 2024". A year stays a year. */
export function formatPartialDate(partialDate: string): string {
  const [year, month] = partialDate.split('-').map(Number);
  return month ? format(new Date(year, month - 1), 'MMM yyyy') : partialDate;
}

interface DateRange {
  start?: string | null;
  end?: string | null;
  current?: boolean;
}

/** "Mar 2024 – now", "until Feb 2024", or an empty string without dates. */
export function formatDateRange({ start, end, current }: DateRange): string {
  const startText = start && formatPartialDate(start);
  const endText = current ? dates.now : end && formatPartialDate(end);
  if (startText) {
    return endText ? `${startText} – ${endText}` : dates.from(startText);
  }
  return endText ? dates.until(endText) : '';
}
