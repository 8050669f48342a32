import * as fc from 'fast-check';
import { rawFrom } from './papers';

/** Any paper for the exam. Half are near zero, where plans are hardest. */
export function anyRaw(exam) {
  const upTo = (share) =>
    fc.tuple(
      ...exam.sections.map(({ maxRaw }) => fc.integer({ min: 0, max: Math.ceil(maxRaw * share) }))
    );
  return fc.oneof(upTo(1), upTo(0.2)).map((values) => rawFrom(exam, values));
}

export const anyGoal = fc.constantFrom(3, 4, 5);
