import type { Day, Exam, Format, PracticeTest, RawScores, Section } from '../data/types';
import { formatOf } from './format';
import { rawOf } from './score';
import { clipLabel, parseWholeNumber } from './typing';

/** What Save stores. It keeps its identity until one of its values changes. */
export type Paper = {
  raw: RawScores;
  label: string;
  /** Null until a day is picked: today, whenever Save is tapped. */
  takenOn: Day | null;
};

export type Slip = 'notWhole' | 'clamped';

export type Draft = {
  exam: Exam;
  format: Format;
  paper: Paper;
  /** The rows last set by typing, by section id. */
  typed: Readonly<Record<string, { text: string; slip?: Slip } | undefined>>;
  isLabelClipped: boolean;
  /** Whether there has been an input or a tap on a goal. */
  isTouched: boolean;
  phase: 'unsaved' | 'saving' | 'saved';
  /** The saved test that Save updates, in Edit. */
  original?: PracticeTest;
  /** In Edit, each `updatedAt` that this draft was opened on or has written. */
  knownVersions: readonly number[];
};

function clamp({ maxRaw }: Section, value: number): number {
  return Math.min(maxRaw, Math.max(0, value));
}

function rawFor(format: Format, source: RawScores): RawScores {
  return Object.fromEntries(
    format.sections.map((section) => [section.id, clamp(section, rawOf(source, section.id))])
  );
}

export function newDraft(exam: Exam, original?: PracticeTest): Draft {
  const format = formatOf(exam);
  return {
    exam,
    format,
    paper: {
      raw: rawFor(format, original?.raw ?? {}),
      label: original?.label ?? '',
      takenOn: original?.takenOn ?? null
    },
    typed: {},
    isLabelClipped: false,
    isTouched: original !== undefined,
    phase: 'unsaved',
    original,
    knownVersions: original ? [original.updatedAt] : []
  };
}

function withPaper(draft: Draft, changes: Partial<Paper>): Draft {
  return { ...draft, paper: { ...draft.paper, ...changes }, phase: 'unsaved' };
}

function withTyped(draft: Draft, section: Section, entry: Draft['typed'][string]): Draft {
  return { ...draft, typed: { ...draft.typed, [section.id]: entry } };
}

export function touch(draft: Draft): Draft {
  return draft.isTouched ? draft : { ...draft, isTouched: true };
}

export function valueOf(draft: Draft, section: Section): number {
  return rawOf(draft.paper.raw, section.id);
}

export function fieldTextOf(draft: Draft, section: Section): string {
  return draft.typed[section.id]?.text ?? String(valueOf(draft, section));
}

export function setValue(draft: Draft, section: Section, wanted: number): Draft {
  const value = clamp(section, Math.round(wanted));
  const untyped = draft.typed[section.id] ? withTyped(draft, section, undefined) : draft;
  if (value === valueOf(draft, section)) return untyped;
  return withPaper(touch(untyped), { raw: { ...draft.paper.raw, [section.id]: value } });
}

export function stepValue(draft: Draft, section: Section, step: number): Draft {
  return setValue(draft, section, valueOf(draft, section) + step);
}

export function typeValue(draft: Draft, section: Section, text: string): Draft {
  const value = parseWholeNumber(text);
  if (value === null) return withTyped(draft, section, { text, slip: 'notWhole' });
  const entry =
    value > section.maxRaw ? { text: String(section.maxRaw), slip: 'clamped' as const } : { text };
  return withTyped(setValue(draft, section, value), section, entry);
}

/** On leaving a field, "" becomes "0" and " 07" becomes "7". A slip stays as it is. */
export function finishTyping(draft: Draft, section: Section): Draft {
  const entry = draft.typed[section.id];
  if (!entry || entry.slip) return draft;
  return withTyped(draft, section, { text: String(valueOf(draft, section)) });
}

export function wasTyped(draft: Draft): boolean {
  return Object.values(draft.typed).some((entry) => entry !== undefined);
}

export function setLabel(draft: Draft, text: string): Draft {
  const label = clipLabel(text);
  const labelled = label === draft.paper.label ? draft : withPaper(draft, { label });
  // Save trims the label, so a space at either end makes no new paper.
  const isSame = draft.phase === 'saved' && label.trim() === draft.paper.label.trim();
  return {
    ...labelled,
    phase: isSame ? 'saved' : labelled.phase,
    isLabelClipped: label.trim() !== text.trim()
  };
}

export function setDay(draft: Draft, takenOn: Day): Draft {
  return takenOn === draft.paper.takenOn ? draft : withPaper(draft, { takenOn });
}

/** The day that Save would store. Only a test already saved with a future day may keep one. */
export function dayTaken({ paper: { takenOn }, original }: Draft, today: Day): Day {
  return takenOn !== null && (takenOn <= today || takenOn === original?.takenOn) ? takenOn : today;
}

/** Clears the label too, so that the next student is not saved under the last one's name. */
export function reset({ exam, paper, original, knownVersions }: Draft): Draft {
  return { ...withPaper(newDraft(exam), { takenOn: paper.takenOn }), original, knownVersions };
}

type SaveBlocker = 'notWhole' | 'allZeros';

export function saveBlocker({ typed, paper }: Draft): SaveBlocker | undefined {
  if (Object.values(typed).some((entry) => entry?.slip === 'notWhole')) return 'notWhole';
  return Object.values(paper.raw).some((value) => value > 0) ? undefined : 'allZeros';
}
