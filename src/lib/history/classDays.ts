import type { Day, PracticeTest } from '../../data/types';
import { labelsOf } from '../labels';
import { grouped } from './grouped';

const LEAST_LABELS = 8;

export type ClassDay = { day: Day; tests: readonly PracticeTest[] };

/** From one exam's tests in date order, the dates with eight or more labels, newest first. */
export function classDaysOf(tests: readonly PracticeTest[]): ClassDay[] {
  return [...grouped(tests, 'takenOn')]
    .filter(
      ([, ofDay]) =>
        ofDay.length >= LEAST_LABELS && labelsOf(ofDay, LEAST_LABELS).length === LEAST_LABELS
    )
    .map(([day, ofDay]) => ({ day, tests: ofDay }));
}
