import * as fc from 'fast-check';
import { anyRaw } from '../../testing/arbitraries';
import { PUBLISHED_CASES, SCORE_CASES } from '../../testing/cases';
import { FORMATS, formatFor, rawFrom } from '../../testing/papers';
import { pointsOf, predict } from './score';
import { scoreText } from './wording';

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

describe.each(FORMATS)('$name', (format) => {
  test('raising an input never lowers the composite or the score', () => {
    fc.assert(
      fc.property(anyRaw(format), fc.constantFrom(...format.sections), (raw, { id, maxRaw }) => {
        const before = predict(format, raw);
        const after = predict(format, { ...raw, [id]: Math.min(maxRaw, raw[id] + 1) });
        for (const key of Object.keys(before))
          expect(after[key]).toBeGreaterThanOrEqual(before[key]);
        expect([0, 1]).toContain(after.scoreHigh - after.scoreLow);
      })
    );
  });

  test('the composite is the exact fraction, rounded half up', () => {
    fc.assert(
      fc.property(anyRaw(format), (raw) => {
        let [top, bottom] = [0n, 1n];
        for (const { id, maxRaw, exactWeight } of format.sections) {
          const under = BigInt(exactWeight[1] * maxRaw);
          [top, bottom] = [top * under + BigInt(raw[id] * exactWeight[0]) * bottom, bottom * under];
        }
        const roundsUp = 2n * ((1000n * top) % bottom) >= bottom;
        expect(pointsOf(format, raw)).toBe(Number((1000n * top) / bottom) + Number(roundsUp));
      })
    );
  });
});
