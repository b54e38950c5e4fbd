const TARGET_INTERVAL_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** The smallest step of 1, 2 or 5 times a power of ten that is at least `minimumStep`, and never less than 1. */
function roundStepUp(minimumStep: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(Math.max(minimumStep, 1)));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * powerOfTen >= minimumStep) ?? 10;
  return multiplier * powerOfTen;
}

/** At least two ascending, evenly spaced integers that cover `minimum` to `maximum`. */
export function calculateAxisTicks(minimum: number, maximum: number): number[] {
  const step = roundStepUp((maximum - minimum) / TARGET_INTERVAL_COUNT);
  const firstTick = Math.floor(minimum / step) * step;
  const intervalCount = Math.max(1, Math.ceil((maximum - firstTick) / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => firstTick + index * step);
}
