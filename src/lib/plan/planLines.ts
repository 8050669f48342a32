import type { Section } from '../../data/types';

export const MAX_PLAN_LINES = 3;

export type SectionLine = { kind: 'section'; section: Section; from: number; gain: number };

export type PlanLine =
  | SectionLine
  /** Any spread of the gain over these sections is enough. */
  | { kind: 'pooled'; sections: Section[]; gain: number }
  /** Several tasks in one line, each with its own share of the gain. */
  | { kind: 'spread'; parts: SectionLine[]; gain: number }
  /** For part of an exam: the percentage needed on what was left out. */
  | { kind: 'rest'; percent: number };

/** What the lines ask of this section in particular; 0 if nothing. */
export function gainOn(lines: readonly PlanLine[], section: Section): number {
  for (const line of lines) {
    if (line.kind === 'section' && line.section === section) return line.gain;
    if (line.kind === 'spread') return gainOn(line.parts, section);
  }
  return 0;
}
