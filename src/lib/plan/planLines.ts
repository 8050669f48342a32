import type { Section } from '../../data/types';

export const MAX_PLAN_LINES = 3;

export type SectionLine = { kind: 'section'; section: Section; from: number; gain: number };

export type PlanLine =
  | SectionLine
  /** Any spread of the gain over these sections is enough. */
  | { kind: 'pooled'; sections: Section[]; gain: number }
  /** Several tasks in one line, each with its own share of the gain. */
  | { kind: 'spread'; parts: SectionLine[]; gain: number }
  /** What is needed of the skipped sections: a percentage, or the units of the only one. */
  | { kind: 'rest'; needed: number; section?: Section };

/** The value that the lines ask this section to reach, if they name one. */
export function targetOn(lines: readonly PlanLine[], section: Section): number | undefined {
  for (const line of lines) {
    if (line.kind === 'section' && line.section === section) return line.from + line.gain;
    if (line.kind === 'spread') return targetOn(line.parts, section);
  }
  return undefined;
}
