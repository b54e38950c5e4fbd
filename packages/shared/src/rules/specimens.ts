import type { SampleInput } from '../schemas/samples.ts';
import type { SpecimenRecord } from '../schemas/specimens.ts';
import type { SpecimenShape } from '../schemas/test-standards.ts';
import { addDays, getLocalDate, getMinutesBetween } from './time.ts';

const ID_PREFIX_LENGTH = 3;
const MINUTES_PER_DAY = 24 * 60;

/** The loaded face of a 150 mm cylinder and of a 150 mm cube. */
export const NOMINAL_AREAS_MM2: Record<SpecimenShape, string> = { cylinder: '17671', cube: '22500' };

export type PlannedSpecimen = Pick<SpecimenRecord, 'label' | 'age_days' | 'due_on'>;

interface SpecimenPlanInput extends Pick<SampleInput, 'id' | 'taken_at' | 'specimen_count'> {
  ticket_no: string;
}

/** Needs nothing from the server, so that the moulds can be labelled offline. */
export function createSampleLabel({ id, ticket_no }: Pick<SpecimenPlanInput, 'id' | 'ticket_no'>): string {
  return `${ticket_no}-${id.slice(0, ID_PREFIX_LENGTH).toUpperCase()}`;
}

/** One age per specimen: an equal number for each of the ascending `agesDays`, and the remainder for the last. */
function distributeAges(specimenCount: number, agesDays: number[]): number[] {
  const countPerAge = Math.floor(specimenCount / agesDays.length);
  const remainder = specimenCount % agesDays.length;
  return agesDays.flatMap((age) => {
    const length = age === agesDays.at(-1) ? countPerAge + remainder : countPerAge;
    return Array.from({ length }, () => age);
  });
}

export function planSpecimens(sample: SpecimenPlanInput, agesDays: number[], timezone: string): PlannedSpecimen[] {
  const takenOn = getLocalDate(sample.taken_at, timezone);
  return distributeAges(sample.specimen_count, agesDays).map((age_days, index) => ({
    label: `${createSampleLabel(sample)}-${String.fromCharCode('A'.charCodeAt(0) + index)}`,
    age_days,
    due_on: addDays(takenOn, age_days),
  }));
}

/** The number of local calendar days from sampling to the test. */
export function getActualAgeDays(takenAt: string, testedAt: string, timezone: string): number {
  return getMinutesBetween(getLocalDate(takenAt, timezone), getLocalDate(testedAt, timezone)) / MINUTES_PER_DAY;
}

export function isAwaitingTest({ strength_mpa, void_reason }: SpecimenRecord): boolean {
  return strength_mpa === null && void_reason === null;
}
