import type { Format, Section } from '../data/types';
import { oncePer } from './oncePer';

// Floating point puts many composites 0.1 too low, so the rules work in whole numbers.

export const TENTHS_IN_FULL_MARKS = 1000;

export function toTenths(percent: number): number {
  return Math.round(percent * 10);
}

type UnitValues = {
  /** What a perfect paper is worth. */
  fullMarks: number;
  /** What one raw unit of each section is worth, in exam order. */
  sections: { section: Section; unitValue: number }[];
};

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

function unitDenominator({ exactWeight, maxRaw }: Section): number {
  return exactWeight[1] * maxRaw;
}

function overCommonDenominator(sections: readonly Section[]): UnitValues {
  const fullMarks = sections
    .map(unitDenominator)
    .reduce((multiple, next) => (multiple * next) / greatestCommonDivisor(multiple, next), 1);
  return {
    fullMarks,
    sections: sections.map((section) => ({
      section,
      unitValue: (section.exactWeight[0] * fullMarks) / unitDenominator(section)
    }))
  };
}

const valuesByFormat = oncePer<Format, UnitValues>();

export function unitValuesOf(format: Format): UnitValues {
  return valuesByFormat(format, () => overCommonDenominator(format.sections));
}
