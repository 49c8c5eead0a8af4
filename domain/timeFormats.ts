import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** An RFC 3339 string, epoch milliseconds or a Date. Output is in the phone's time zone. */
type Time = string | number | Date;

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns "09:02". */
export function formatClockTime(time: Time): string {
  return format(time, 'HH:mm');
}

/** Returns "3 Jan", with the year when it differs from that of `now`. */
export function formatDate(time: Time, now: Time): string {
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Returns "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(time: Time, now: Time): string {
  switch (differenceInCalendarDays(time, now)) {
    case -1:
      return 'Yesterday';
    case 0:
      return 'Today';
    case 1:
      return 'Tomorrow';
    default:
      return formatDate(time, now);
  }
}

/** Returns "Today, 09:02" or "3 Jan, 09:02". */
export function formatDateTime(time: Time, now: Time): string {
  return `${formatDay(time, now)}, ${formatClockTime(time)}`;
}

/** Returns "09:02" for today, and otherwise "3 Jan, 09:02". */
export function formatEventTime(time: Time, now: Time): string {
  const clockTime = formatClockTime(time);
  return isSameDay(time, now) ? clockTime : `${formatDate(time, now)}, ${clockTime}`;
}

/** Returns "Just now", "4 min", "2 h", "Yesterday" or the date. A future `time` is "Just now". */
export function formatAge(time: Time, now: Time): string {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount < 1) {
    return 'Just now';
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min`;
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return `${Math.floor(minuteCount / MINUTES_PER_HOUR)} h`;
  }
  return formatDay(time, now);
}

/** Returns the two largest units of `durationMs`: "45 min", "5 h 20 min" or "3 d 4 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) {
    return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  }
  if (hours > 0) {
    return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  }
  return `${minutes} min`;
}
