import type { Format, Fraction, Section } from '../../data/types';
import { oncePer } from '../memo';

// Floating point puts many composites 0.1 too low, so the rules work in whole numbers.

export const TENTHS_IN_FULL = 1000;

export function toTenths(percent: number): number {
  return Math.round(percent * 10);
}

export type Valued = { section: Section; unitValue: number };

type UnitValues = {
  /** What a perfect test is worth. */
  fullWorth: number;
  /** What one raw unit of each section is worth, in exam order. */
  sections: Valued[];
};

function greatestCommonDivisor(a: number, b: number): number {
  return b === 0 ? a : greatestCommonDivisor(b, a % b);
}

export function reduced(numerator: number, denominator: number): Fraction {
  const divisor = greatestCommonDivisor(numerator, denominator);
  return [numerator / divisor, denominator / divisor];
}

export function roundedHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

function unitDenominator({ exactWeight, maxRaw }: Section): number {
  return exactWeight[1] * maxRaw;
}

/** What these sections are worth at their maxima. */
export function worthOf(sections: readonly Valued[]): number {
  return sections.reduce((sum, { section, unitValue }) => sum + section.maxRaw * unitValue, 0);
}

/** Each unit's own share of the whole exam, over a common denominator. */
export function commonUnits(sections: readonly Section[]): UnitValues {
  const fullWorth = sections
    .map(unitDenominator)
    .reduce((multiple, next) => (multiple / greatestCommonDivisor(multiple, next)) * next, 1);
  return {
    fullWorth,
    sections: sections.map((section) => ({
      section,
      unitValue: (section.exactWeight[0] * fullWorth) / unitDenominator(section)
    }))
  };
}

/** The sections that a skipped one is assumed to go as well as: those of its kind, or else all. */
export function standInsFor({ kind }: Section, { sections }: Format): readonly Section[] {
  const alike = sections.filter((section) => section.kind === kind);
  return alike.length > 0 ? alike : sections;
}

function withRestAssumed(format: Format): UnitValues {
  const own = commonUnits([...format.sections, ...format.skipped]);
  const done = own.sections.slice(0, format.sections.length);
  const [missing] = format.skipped;
  if (!missing) return own;

  // Multiple choice is one section, so every skipped one has the same stand-ins.
  const standIns = standInsFor(missing, format);
  const carried = worthOf(done.filter(({ section }) => standIns.includes(section)));
  const rest = own.fullWorth - worthOf(done);
  const divisor = greatestCommonDivisor(carried, rest);
  return {
    fullWorth: own.fullWorth * (carried / divisor),
    sections: done.map(({ section, unitValue }) => ({
      section,
      unitValue: unitValue * ((carried + (standIns.includes(section) ? rest : 0)) / divisor)
    }))
  };
}

const valuesByFormat = oncePer<Format, UnitValues>();

/** What each unit adds to the estimate, in which the sections done also stand for those skipped. */
export function unitValuesOf(format: Format): UnitValues {
  return valuesByFormat(format, () => withRestAssumed(format));
}
