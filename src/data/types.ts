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

export type FormatYear = '2025-26' | '2026-27';

export type Exam = {
  id: string;
  name: string;
  group: ExamGroup;
  /** Other names that search knows it by, the course's full name among them. */
  nicknames: readonly string[];
  /** A released format is never changed or dropped: saved tests refer to it by its year. */
  formats: Partial<Record<FormatYear, readonly Section[]>>;
  /** The estimated composite, in percent, at which each score begins. */
  cutoffs: Record<CutoffKey, number>;
  closeMargin: number;
  /** Where each cutoff could plausibly lie. Not a measured error. */
  cutoffRange: Record<CutoffKey, readonly [low: number, high: number]>;
};

export type Worksheet = {
  total: number;
  /** How much of `total` is multiple choice, where the worksheet has a weighting of its own. */
  multipleChoice?: number;
  cutoffs: readonly [s2: number, s3: number, s4: number, s5: number];
};

/** Only what differs from the published exam with estimated cutoffs. */
export type SetupSettings = {
  questions?: number;
  /** Free response as one total, out of this many points. */
  freeResponsePoints?: number;
  worksheet?: Worksheet;
};

export type Setup = SetupSettings & { year: FormatYear };

/** A test's points are its share of a perfect result times `top`, rounded half up. */
export type CutoffTable = {
  top: number;
  /** The lowest points for each score. */
  cutoffs: Record<CutoffKey, number>;
  /** Points this near a cutoff are a close call. */
  margin: number;
  /** What a reader counts in, and how many of the table's points make one. */
  unit: { name: string; points: number };
  /** Where estimated cutoffs could plausibly lie, in percent. */
  ranges?: Exam['cutoffRange'];
};

/** All that the rules need to know of a setup. */
export type Format = {
  /** Those that count, in exam order. */
  sections: readonly Section[];
  skipped: readonly Section[];
  table: CutoffTable;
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
  /** The setup but for its year, and the ids of the skipped sections. */
  paper?: SetupSettings & { leftOut?: readonly string[] };
  createdAt: number;
  updatedAt: number;
};

export type ExamPref = {
  examId: string;
  goal: Goal;
  lastOpenedAt: number;
  formatYear?: FormatYear;
};

export type WeekStart = 'mon' | 'sun';

export type PlanRoute = 'fewest' | 'balanced';

export type Settings = {
  theme: 'system' | 'light' | 'dark';
  weekStart: WeekStart;
  planRoute?: PlanRoute;
};
