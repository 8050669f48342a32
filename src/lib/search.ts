import type { Exam, ExamPref } from '../data/types';
import { oncePer } from './oncePer';

const ACCENTS_AND_DOTS = /[\u0300-\u036f.]/g;
const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~®™\u2010-\u2027]+/;
const MAX_RECENT = 3;

function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(ACCENTS_AND_DOTS, '').toLowerCase();
  return plain.split(SPACES_AND_PUNCTUATION).filter((word) => word !== '' && word !== 'and');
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
  if (query.length === 0) return null;
  const matches = matchesOf(exams, query);
  // "apush" is a nickname, but in "apbio" the "ap" is only a prefix.
  return matches.length > 0
    ? matches
    : matchesOf(exams, wordsOf(query.join(' ').replace(/^ap/, '')));
}

type ExamShelf = { title: string; exams: Exam[] };

/** Every exam once: the recently used ones, then the others by field. */
export function shelveExams(exams: readonly Exam[], prefs: readonly ExamPref[]): ExamShelf[] {
  const recent = [...prefs]
    .filter(({ lastOpenedAt }) => lastOpenedAt > 0)
    .sort((a, b) => b.lastOpenedAt - a.lastOpenedAt)
    .flatMap(({ examId }) => exams.filter(({ id }) => id === examId))
    .slice(0, MAX_RECENT);
  const others = exams.filter((exam) => !recent.includes(exam));
  const fields = [...new Set(others.map(({ group }) => group))].map((title) => ({
    title,
    exams: others.filter(({ group }) => group === title)
  }));
  return recent.length > 0 ? [{ title: 'Recently used', exams: recent }, ...fields] : fields;
}
