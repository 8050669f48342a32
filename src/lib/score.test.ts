import * as fc from 'fast-check';
import { anyRaw } from '../../testing/arbitraries';
import { PUBLISHED_CASES, SCORE_CASES } from '../../testing/cases';
import { rawFrom } from '../../testing/papers';
import { EXAMS, examWithId } from '../data/catalog';
import { compositeTenths, predict } from './score';
import { scoreText } from './wording';

const predictCase = ({ exam, raw }) => predict(examWithId(exam), rawFrom(examWithId(exam), raw));

test.each(SCORE_CASES)('$exam at $composite is "$score": $why', (example) => {
  expect(predictCase(example).composite).toBe(example.composite);
  expect(scoreText(predictCase(example))).toBe(example.score);
});

test.each(PUBLISHED_CASES)('$exam agrees with $composite from $from', (example) => {
  const hundredths = (percent) => Math.round(percent * 100);
  const gap = hundredths(predictCase(example).composite) - hundredths(example.composite);
  expect(Math.abs(gap)).toBeLessThanOrEqual(5);
});

describe.each(EXAMS)('$name', (exam) => {
  test('raising an input never lowers the composite or the score', () => {
    fc.assert(
      fc.property(anyRaw(exam), fc.constantFrom(...exam.sections), (raw, { id, maxRaw }) => {
        const before = predict(exam, raw);
        const after = predict(exam, { ...raw, [id]: Math.min(maxRaw, raw[id] + 1) });
        for (const key of Object.keys(before))
          expect(after[key]).toBeGreaterThanOrEqual(before[key]);
        expect([0, 1]).toContain(after.scoreHigh - after.scoreLow);
      })
    );
  });

  test('the composite is the exact fraction, rounded half up', () => {
    fc.assert(
      fc.property(anyRaw(exam), (raw) => {
        let [top, bottom] = [0n, 1n];
        for (const { id, maxRaw, exactWeight } of exam.sections) {
          const under = BigInt(exactWeight[1] * maxRaw);
          [top, bottom] = [top * under + BigInt(raw[id] * exactWeight[0]) * bottom, bottom * under];
        }
        const roundsUp = 2n * ((1000n * top) % bottom) >= bottom;
        expect(compositeTenths(exam, raw)).toBe(Number((1000n * top) / bottom) + Number(roundsUp));
      })
    );
  });
});
