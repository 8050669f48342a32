import * as fc from 'fast-check';
import { anyTest } from '../../../testing/arbitraries';
import { FORMATS, testFrom } from '../../../testing/examples';
import { predict } from './score';
import { contributions } from './workings';

test('US History 38, 2, 2, 1, 4, 3 adds up to the 60.5 on the card', () => {
  const { format, raw } = testFrom('us-history', [38, 2, 2, 1, 4, 3]);
  expect(contributions(format, raw).map(({ hundredths }) => hundredths)).toEqual([
    2764, 444, 444, 222, 1429, 750
  ]);
});

test.each(FORMATS)(
  'in $name the rows add up to the composite, and each is true to a hundredth',
  (bundled) => {
    fc.assert(
      fc.property(anyTest(bundled), ({ format, raw }) => {
        const rows = contributions(format, raw);
        const sum = rows.reduce((total, { hundredths }) => total + hundredths, 0);
        expect(Math.round(sum / 10) / 10).toBe(predict(format, raw).composite);
        for (const { section, share, hundredths } of rows)
          expect(Math.abs(hundredths - 10_000 * share * section.weight)).toBeLessThan(1);
      })
    );
  }
);
