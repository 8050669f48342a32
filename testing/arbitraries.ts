import * as fc from 'fast-check';
import { canTotal, formatOf } from '../src/lib/setup/format';
import { tidied } from '../src/lib/setup/setup';
import { rawFrom } from './examples';

/** Any results in the format. Half are near zero, where plans are hardest. */
export function anyRaw(format) {
  const upTo = (share) =>
    fc.tuple(
      ...format.sections.map(({ maxRaw }) => fc.integer({ min: 0, max: Math.ceil(maxRaw * share) }))
    );
  return fc.oneof(upTo(1), upTo(0.2)).map((values) => rawFrom(format, values));
}

export const anyGoal = fc.constantFrom(3, 4, 5);

/** The limits themselves, and the primes beside them, give the largest denominators. */
const anyCount = (min, max, prime) =>
  fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, prime, max));

const maybe = (arbitrary) => fc.oneof(fc.constant(undefined), arbitrary);

const anyWorksheet = anyCount(20, 300, 293).chain((total) =>
  fc.record({
    total: fc.constant(total),
    multipleChoice: maybe(fc.integer({ min: 1, max: total - 1 })),
    cutoffs: fc
      .uniqueArray(fc.integer({ min: 1, max: total }), { minLength: 4, maxLength: 4 })
      .map((cutoffs) => cutoffs.sort((a, b) => a - b))
  })
);

/** Any setup that the sheet allows for one bundled format. */
export function anySetup({ exam, year }) {
  return fc
    .record({
      questions: maybe(anyCount(5, 150, 149)),
      freeResponsePoints: canTotal(exam, year)
        ? maybe(anyCount(1, 200, 199))
        : fc.constant(undefined),
      worksheet: maybe(anyWorksheet)
    })
    .map((settings) => tidied(exam, { ...settings, year }));
}

/** Any setup, with any sections skipped and any results. */
export function anyTest(bundled, { isWhole = false } = {}) {
  return anySetup(bundled).chain((setup) => {
    const ids = formatOf(bundled.exam, setup).sections.map(({ id }) => id);
    return maybe(fc.subarray(ids, { maxLength: isWhole ? 0 : ids.length - 1 })).chain((skipped) => {
      const format = formatOf(bundled.exam, setup, skipped);
      return anyRaw(format).map((raw) => ({ setup, format, raw }));
    });
  });
}
