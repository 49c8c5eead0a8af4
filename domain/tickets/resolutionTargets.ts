import { formatCount } from '@/domain/labels';

const MINUTES_PER_UNIT = { minute: 1, hour: 60, day: 24 * 60 };
const MIN_TARGET_MINUTES = 15;
const MAX_TARGET_MINUTES = 365 * MINUTES_PER_UNIT.day;
/** Allows at most two decimals, because "1,440" could be either a decimal or a thousand. */
const AMOUNT_PATTERN = /^(\d+|\d*[.,]\d{1,2})$/;

export type TargetUnit = keyof typeof MINUTES_PER_UNIT;

/** A resolution target as the user enters it. */
interface TargetInput {
  amount: string;
  unit: TargetUnit;
}

/** Uses the largest unit that divides `minutes`. */
export function toTargetInput(minutes: number): TargetInput {
  const unit =
    (['day', 'hour'] as const).find((name) => minutes % MINUTES_PER_UNIT[name] === 0) ?? 'minute';
  return { amount: String(minutes / MINUTES_PER_UNIT[unit]), unit };
}

export function toTargetMinutes({ amount, unit }: TargetInput): number {
  return Math.round(Number(amount.replace(',', '.')) * MINUTES_PER_UNIT[unit]);
}

/** Returns "90 minutes", "4 hours" or "1 day". */
export function formatTarget(minutes: number): string {
  const { amount, unit } = toTargetInput(minutes);
  return formatCount(Number(amount), unit);
}

/** Returns the message for an invalid `input`, or undefined. */
export function validateTarget(input: TargetInput): string | undefined {
  if (!AMOUNT_PATTERN.test(input.amount.trim())) {
    return 'Enter a number, such as 4 or 1.5';
  }
  const minutes = toTargetMinutes(input);
  const isInRange = minutes >= MIN_TARGET_MINUTES && minutes <= MAX_TARGET_MINUTES;
  return isInRange ? undefined : 'Choose a target between 15 minutes and 365 days';
}
