import { FORMATS, rawFrom } from '../../testing/examples';
import { predict } from '../lib/score/score';
import { unitValuesOf } from '../lib/score/units';
import { EXAMS, findExam } from './catalog';

test('23 exams have distinct ids, and eight change in May 2027', () => {
  expect(EXAMS).toHaveLength(23);
  expect(new Set(EXAMS.map(({ id }) => id)).size).toBe(23);
  expect(
    EXAMS.filter(({ formats }) => formats['2026-27']).map(({ id, formats }) => [
      id,
      formats['2026-27'][0].maxRaw
    ])
  ).toEqual(
    [
      'calculus-ab',
      'calculus-bc',
      'precalculus',
      'statistics',
      'physics-1',
      'physics-2',
      'physics-c-mechanics',
      'physics-c-em'
    ].map((id) => [id, 42])
  );
});

test('no exam is found under the name of an object property', () => {
  expect(findExam('constructor')).toBeUndefined();
});

describe.each(FORMATS)('$name', (format) => {
  const { exam, sections } = format;
  const { cutoffs, closeMargin, cutoffRange } = exam;

  test('weights sum to exactly 1', () => {
    const units = unitValuesOf(format);
    const total = units.sections.reduce(
      (sum, { section, unitValue }) => sum + section.maxRaw * unitValue,
      0
    );
    expect(total).toBe(units.fullWorth);
    expect(Number.isSafeInteger(total * 2001)).toBe(true);
    expect(sections.reduce((sum, { weight }) => sum + weight, 0)).toBeCloseTo(1, 12);
  });

  test('sections have distinct ids, and one is multiple choice', () => {
    expect(new Set(sections.map(({ id }) => id)).size).toBe(sections.length);
    expect(sections.filter(({ kind }) => kind === 'mc')).toHaveLength(1);
  });

  test('cutoffs rise by at least twice the margin and lie in their ranges', () => {
    let previous = 0;
    for (const key of ['s2', 's3', 's4', 's5']) {
      expect(cutoffs[key] - previous).toBeGreaterThanOrEqual(2 * closeMargin);
      expect(cutoffs[key]).toBeGreaterThanOrEqual(cutoffRange[key][0]);
      expect(cutoffs[key]).toBeLessThanOrEqual(cutoffRange[key][1]);
      previous = cutoffs[key];
    }
  });

  test('zeros give a 1 and a perfect result a clear 5', () => {
    const fullWorth = rawFrom(
      format,
      sections.map(({ maxRaw }) => maxRaw)
    );
    expect(predict(format, rawFrom(format, []))).toEqual({
      composite: 0,
      scoreLow: 1,
      scoreHigh: 1
    });
    expect(predict(format, fullWorth)).toEqual({ composite: 100, scoreLow: 5, scoreHigh: 5 });
  });
});
