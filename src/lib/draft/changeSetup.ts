import type { FormatYear, Section, Setup } from '../../data/types';
import { finishTyping, typeValue, valueOf, type Draft } from './draft';
import { canTotal, formatOf, ofKind, sectionsOf, sectionKey, TOTAL_ID } from '../setup/format';
import { inYear } from '../setup/setup';
import { rawOf } from '../score/score';

/** The draft on another paper, with the values that still mean the same. */
export function changeSetup(draft: Draft, setup: Setup): Draft {
  const { exam } = draft;
  const format = formatOf(exam, setup);
  if (format === draft.format) return draft;

  const shelved = { ...draft.shelved };
  // A number that was over one maximum may be within the next.
  for (const row of draft.format.sections)
    shelved[sectionKey(row)] = draft.typed[row.id]?.unclamped ?? valueOf(draft, row);
  const sumOf = (tasks: readonly Section[]): number =>
    tasks.reduce((sum, task) => sum + rawOf(shelved, sectionKey(task)), 0);
  const done = ofKind('fr', draft.format.sections);
  const before = done.length > 0 ? done : ofKind('fr', draft.format.leftOut);
  const after = ofKind('fr', sectionsOf(exam, setup));
  const [wasTotal, isTotal] = [draft.setup, setup].map(
    ({ paper }) => paper.freeResponsePoints !== undefined
  );
  const hasSameTasks = canTotal(exam, draft.setup.year) && canTotal(exam, setup.year);
  // One total starts from the tasks' sum, and the tasks come back only if they still add up to it.
  if (hasSameTasks && wasTotal !== isTotal && sumOf(before) !== sumOf(after)) {
    const total = sumOf(before);
    for (const task of after) shelved[sectionKey(task)] = task.id === TOTAL_ID ? total : 0;
  }

  let changed: Draft = {
    ...draft,
    setup,
    format,
    shelved,
    raw: {},
    typed: {},
    beforeYear: setup.year === draft.setup.year ? undefined : draft.setup,
    setForClass: undefined
  };
  for (const row of format.sections) {
    const value = rawOf(shelved, sectionKey(row));
    const isSameRow = draft.format.sections.some(
      (earlier) => sectionKey(earlier) === sectionKey(row) && earlier.maxRaw === row.maxRaw
    );
    const entry = draft.typed[row.id];
    const isKept = isSameRow || (entry?.slip === 'notWhole' && row.kind === 'mc');
    changed = {
      ...changed,
      raw: { ...changed.raw, [row.id]: Math.min(value, row.maxRaw) },
      typed: { ...changed.typed, [row.id]: isKept ? entry : undefined }
    };
    if (!isKept && value > row.maxRaw)
      changed = finishTyping(typeValue(changed, row, `${value}`), row);
  }
  return changed;
}

/** The draft's paper in another year. Going straight back gives the paper that was left. */
export function setupInYear({ exam, setup, beforeYear }: Draft, year: FormatYear): Setup {
  return beforeYear?.year === year ? beforeYear : inYear(exam, setup, year);
}
