export type Score = 1 | 2 | 3 | 4 | 5;
export type Goal = 3 | 4 | 5;

/** A local calendar day, `YYYY-MM-DD`. Such strings sort in date order. */
export type Day = string;

export type Fraction = readonly [numerator: number, denominator: number];

export type Section = {
  id: string;
  name: string;
  kind: 'mc' | 'fr';
  unitLabel: 'correct' | 'points';
  maxRaw: number;
  weight: number;
  /** `weight` without floating-point error. Scoring uses this. */
  exactWeight: Fraction;
};

export type ExamGroup = 'Math & CS' | 'Sciences' | 'Social Sciences' | 'History' | 'English';

export type CutoffKey = 's2' | 's3' | 's4' | 's5';

export type ExamFormat = {
  id: string;
  name: string;
  group: ExamGroup;
  formatYear: string;
  sections: readonly Section[];
  /** The estimated composite, in percent, at which each score begins. */
  cutoffs: Record<CutoffKey, number>;
  closeMargin: number;
  nicknames: readonly string[];
  /** Where each cutoff could plausibly lie. Not a measured error. */
  cutoffRange: Record<CutoffKey, readonly [low: number, high: number]>;
  /** What the May 2027 exam has in place of this format. */
  may2027?: string;
};

/** Correct answers or points, by section id. */
export type RawScores = Readonly<Record<string, number>>;

export type Prediction = {
  composite: number;
  scoreLow: Score;
  scoreHigh: Score;
};

export type PracticeTest = Prediction & {
  id: string;
  examId: string;
  takenOn: Day;
  label?: string;
  raw: RawScores;
  formatYear: string;
  createdAt: number;
  updatedAt: number;
};

export type ExamPref = {
  examId: string;
  goal: Goal;
  lastOpenedAt: number;
};

export type WeekStart = 'mon' | 'sun';

export type Settings = {
  theme: 'system' | 'light' | 'dark';
  weekStart: WeekStart;
};
