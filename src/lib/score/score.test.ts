import * as fc from 'fast-check';
import { anyTest } from '../../../testing/arbitraries';
import { SETUP_CASES, PUBLISHED_CASES, SCORE_CASES } from '../../../testing/cases';
import { FORMATS, formatFor, testFrom, rawFrom } from '../../../testing/examples';
import released from '../../../testing/released/1.0.0.json';
import { restNeeded } from '../plan/plan';
import { pointsOf, predict, scoreBands } from './score';
import { unitValuesOf } from './units';
import { scoreText } from '../wording';

const predictCase = ({ exam, raw }) => predict(formatFor(exam), rawFrom(formatFor(exam), raw));

test.each(SCORE_CASES)('$exam at $composite is "$score": $why', (example) => {
  expect(predictCase(example).composite).toBe(example.composite);
  expect(scoreText(predictCase(example))).toBe(example.score);
});

test.each(PUBLISHED_CASES)('$exam agrees with $composite from $from', (example) => {
  const hundredths = (percent) => Math.round(percent * 100);
  const gap = hundredths(predictCase(example).composite) - hundredths(example.composite);
  expect(Math.abs(gap)).toBeLessThanOrEqual(5);
});

test.each(SETUP_CASES)('$exam in another setup is "$score": $why', (example) => {
  const { year, ...settings } = example.paper;
  const { format, raw } = testFrom(example.exam, example.raw, settings, year);
  expect(predict(format, raw).composite).toBe(example.composite);
  expect(scoreText(predict(format, raw))).toBe(example.score);
  expect(format.skipped.length > 0 ? restNeeded(format, raw, 4) : undefined).toBe(
    example.restNeededFor4
  );
});

test.each(released.tests)('$examId scores as release 1.0.0 scored it', (saved) => {
  expect(saved).toMatchObject(predict(formatFor(saved.examId), saved.raw));
});

// The rule in fractions of any size, written apart from the one under test.
const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
const times = ([a, b], [c, d]) => [a * c, b * d];
const sum = (fractions) => fractions.reduce(plus, [0n, 1n]);
const weightOf = ({ exactWeight }) => exactWeight.map(BigInt);

function exactShare({ sections, skipped }, raw) {
  const earned = (rows) =>
    sum(rows.map((row) => times([BigInt(raw[row.id]), BigInt(row.maxRaw)], weightOf(row))));
  const assumed = skipped.map((row) => {
    const alike = sections.filter(({ kind }) => kind === row.kind);
    const basis = alike.length > 0 ? alike : sections;
    return times(weightOf(row), times(earned(basis), sum(basis.map(weightOf)).reverse()));
  });
  return sum([earned(sections), ...assumed]);
}

const roundedHalfUp = ([top, bottom], scale) =>
  Number((2n * BigInt(scale) * top + bottom) / (2n * bottom));

describe.each(FORMATS)('$name, with any settings', (bundled) => {
  test('raising an input never lowers the composite or the score', () => {
    fc.assert(
      fc.property(anyTest(bundled), fc.nat(), ({ format, raw }, pick) => {
        const { id, maxRaw } = format.sections[pick % format.sections.length];
        const before = predict(format, raw);
        const after = predict(format, { ...raw, [id]: Math.min(maxRaw, raw[id] + 1) });
        for (const key of Object.keys(before))
          expect(after[key]).toBeGreaterThanOrEqual(before[key]);
        expect(format.table.margin > 0 ? [0, 1] : [0]).toContain(after.scoreHigh - after.scoreLow);
      })
    );
  });

  test('the composite and the points are the exact fraction, rounded half up', () => {
    fc.assert(
      fc.property(anyTest(bundled), ({ format, raw }) => {
        const share = exactShare(format, raw);
        expect(predict(format, raw).composite).toBe(roundedHalfUp(share, 1000) / 10);
        expect(pointsOf(format, raw)).toBe(roundedHalfUp(share, format.table.top));
        expect(Number.isSafeInteger(unitValuesOf(format).fullWorth * 2001)).toBe(true);
      })
    );
  });

  test('the marker stands in a band of the predicted score', () => {
    fc.assert(
      fc.property(anyTest(bundled), ({ format, raw }) => {
        const { composite, scoreLow, scoreHigh } = predict(format, raw);
        const bands = scoreBands(format.table);
        // The composite is rounded to a tenth.
        expect(composite).toBeGreaterThanOrEqual(bands[scoreLow - 1].from - 0.051);
        expect(composite).toBeLessThanOrEqual(bands[scoreHigh - 1].to + 0.051);
      })
    );
  });
});
