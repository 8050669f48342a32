import { LOOKALIKE_COURSES } from '../data/catalog';
import type { Exam, ExamPref } from '../data/types';
import { oncePer } from './memo';
import { folded } from './typing';

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~®\u2010-\u2027]+/;
/** Words that people add to a course's name, and that tell no exam from another. */
const FILLERS =
  'and the for advanced placement exam exams test tests practice mock course class score scores calculator'.split(
    ' '
  );
/** "2027", "2025-26" or "May 2027", and the "20" or "202" on the way there. */
const YEAR = /(\bmay\s+)?(19|20)\d{0,2}([-–/]\d{0,4})?(?!\d)/g;
const NUMBERED_TEST = /\b(test|exam|practice|mock)\W*(\d+|one|two|three)\b/g;
const MAX_RECENT = 3;

function wordsOf(text: string): string[] {
  return folded(text.replace(/[.™]/g, ''))
    .replace(YEAR, ' ')
    .replace(NUMBERED_TEST, ' ')
    .replace(/(phys\w*\W+)(i|one)\b/, '$1 1')
    .replace(/(phys\w*\W+)(ii|two)\b/, '$1 2')
    .split(SPACES_AND_PUNCTUATION)
    .filter((word) => word !== '' && !FILLERS.includes(word));
}

/** An exam's name, nicknames and group: each run together, and as separate words. */
type Terms = { phrases: string[]; words: string[] };

const termsByExam = oncePer<Exam, Terms>();

function termsOf(exam: Exam): Terms {
  return termsByExam(exam, () => {
    const titles = [exam.name, ...exam.nicknames, exam.group].map(wordsOf);
    return { phrases: titles.map((words) => words.join('')), words: titles.flat() };
  });
}

/** Ways to match, best first. */
const MATCHERS: ((terms: Terms, query: string[]) => boolean)[] = [
  ({ phrases }, query) => phrases.includes(query.join('')),
  // "AP USH" and "AP ES" have lost the "ap" that their nicknames begin with.
  ({ phrases }, query) => phrases.includes(`ap${query.join('')}`),
  ({ phrases }, query) => phrases.some((phrase) => phrase.startsWith(query.join(''))),
  ({ words }, query) => query.every((part) => words.some((word) => word.startsWith(part))),
  ({ phrases }, query) => phrases.some((phrase) => phrase.includes(query.join('')))
];

function matchesOf(exams: readonly Exam[], query: string[]): Exam[] {
  const ranked = MATCHERS.flatMap((matches) =>
    exams.filter((exam) => matches(termsOf(exam), query))
  );
  return [...new Set(ranked)];
}

/** The best matches first, or null when the text asks for nothing, as "" and "AP" do. */
export function searchExams(exams: readonly Exam[], text: string): Exam[] | null {
  const words = wordsOf(text);
  const query = words[0] === 'ap' ? words.slice(1) : words;
  const last = query.at(-1);
  if (last === undefined) return null;
  // "apush" is a nickname, but in "apbio" the "ap" is only a prefix.
  const unprefixed = wordsOf(query.join(' ').replace(/^ap/, ''));
  if (LOOKALIKE_COURSES.some((name) => wordsOf(name).join('') === unprefixed.join(''))) return [];
  // "apush ex" is on its way to "apush exam".
  const isInFiller = query.length > 1 && FILLERS.some((filler) => filler.startsWith(last));
  const readings = [query, unprefixed, ...(isInFiller ? [query.slice(0, -1)] : [])];
  return (
    readings.map((reading) => matchesOf(exams, reading)).find(({ length }) => length > 0) ?? []
  );
}

type ExamShelf = { title: string; exams: Exam[]; isRecent?: boolean };

/** The recently used exams, then every exam under its field. */
export function shelveExams(exams: readonly Exam[], prefs: readonly ExamPref[]): ExamShelf[] {
  const recent = [...prefs]
    .filter(({ lastOpenedAt }) => lastOpenedAt > 0)
    .sort((a, b) => b.lastOpenedAt - a.lastOpenedAt)
    .flatMap(({ examId }) => exams.filter(({ id }) => id === examId))
    .slice(0, MAX_RECENT);
  const fields = [...new Set(exams.map(({ group }) => group))].map((title) => ({
    title,
    exams: exams.filter(({ group }) => group === title)
  }));
  return recent.length > 0
    ? [{ title: 'Recently used', exams: recent, isRecent: true }, ...fields]
    : fields;
}
