import { examWithId } from '../../data/catalog';
import type { Day, Format, PracticeTest, RawScores, Setup } from '../../data/types';
import { keptLabel } from '../labels';
import { predict, rawOf } from '../score/score';
import { TOTAL_ID } from '../setup/format';
import { setupOf } from './records';

/** What the user gives of a test. */
export type Sitting = {
  setup: Setup;
  format: Format;
  raw: RawScores;
  takenOn: Day;
  label?: string;
};

function recorded(
  sitting: Sitting,
  now: number
): Omit<PracticeTest, 'id' | 'examId' | 'createdAt'> {
  const { format, takenOn, label = '' } = sitting;
  const { year, ...settings } = sitting.setup;
  const raw = Object.fromEntries(format.sections.map(({ id }) => [id, rawOf(sitting.raw, id)]));
  const leftOut = format.skipped.map(({ id }) => id);
  return {
    takenOn,
    label: keptLabel(label) || undefined,
    raw,
    ...predict(format, raw),
    formatYear: year,
    paper: unlessEmpty({ ...settings, ...(leftOut.length > 0 && { leftOut }) }),
    updatedAt: now
  };
}

function unlessEmpty<Fields extends object>(fields: Fields): Fields | undefined {
  return Object.keys(fields).length > 0 ? fields : undefined;
}

function without<Value>(
  names: readonly string[],
  fields: Readonly<Record<string, Value>> = {}
): Record<string, Value> {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => !names.includes(name)));
}

export function newTest(id: string, examId: string, sitting: Sitting, now: number): PracticeTest {
  return { id, examId, ...recorded(sitting, now), createdAt: now };
}

const SETUP_FIELDS = ['questions', 'freeResponsePoints', 'leftOut', 'worksheet'];
const WORKSHEET_FIELDS = ['total', 'multipleChoice', 'cutoffs'];

/** Fields and sections that this release does not know stay in the record. */
export function editedTest(test: PracticeTest, sitting: Sitting, now: number): PracticeTest {
  const fields = recorded(sitting, now);
  const { year, worksheet } = sitting.setup;
  const knownIds = Object.values(examWithId(test.examId).formats)
    .flat()
    .map(({ id }) => id);
  return {
    ...test,
    ...fields,
    raw: { ...fields.raw, ...without([TOTAL_ID, ...knownIds], test.raw) },
    paper: unlessEmpty({
      ...without<unknown>(SETUP_FIELDS, test.paper),
      ...fields.paper,
      ...(worksheet && {
        worksheet: { ...without<unknown>(WORKSHEET_FIELDS, test.paper?.worksheet), ...worksheet }
      })
    }),
    formatYear: year === setupOf(test)?.year ? test.formatYear : year
  };
}
