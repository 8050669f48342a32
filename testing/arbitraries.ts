import * as fc from 'fast-check';
import { rawFrom } from './papers';

/** Any paper in the format. Half are near zero, where plans are hardest. */
export function anyRaw(format) {
  const upTo = (share) =>
    fc.tuple(
      ...format.sections.map(({ maxRaw }) => fc.integer({ min: 0, max: Math.ceil(maxRaw * share) }))
    );
  return fc.oneof(upTo(1), upTo(0.2)).map((values) => rawFrom(format, values));
}

export const anyGoal = fc.constantFrom(3, 4, 5);
