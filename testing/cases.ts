// `raw` lists a test's values in the order of its exam's sections.

export const SCORE_CASES = [
  {
    exam: 'us-history',
    raw: [35, 1, 3, 1, 4, 2],
    composite: 55.9,
    score: '3',
    why: 'just outside the close call below 58'
  },
  {
    exam: 'us-history',
    raw: [33, 1, 1, 1, 5, 3],
    composite: 56,
    score: '3 or 4',
    why: 'cutoff - margin is close'
  },
  {
    exam: 'us-history',
    raw: [32, 2, 3, 2, 3, 3],
    composite: 57,
    score: '3 or 4',
    why: 'acceptance check 3'
  },
  {
    exam: 'us-history',
    raw: [39, 2, 1, 1, 3, 4],
    composite: 58,
    score: '3 or 4',
    why: 'on the cutoff'
  },
  {
    exam: 'us-history',
    raw: [31, 3, 3, 1, 4, 3],
    composite: 59.9,
    score: '3 or 4',
    why: 'last close composite'
  },
  {
    exam: 'us-history',
    raw: [36, 3, 2, 2, 3, 3],
    composite: 60,
    score: '4',
    why: 'cutoff + margin is clear'
  },
  {
    exam: 'us-government',
    raw: [11, 3, 2, 0, 0],
    composite: 28.8,
    score: '1',
    why: '28.75 exactly; floating point gives 28.7'
  },
  {
    exam: 'comparative-government',
    raw: [55, 1, 4, 0, 4],
    composite: 74,
    score: '5',
    why: '73.95 exactly; floating point makes it a close call'
  },
  {
    exam: 'biology',
    raw: [29, 4, 4, 4, 4, 2, 3],
    composite: 55,
    score: '3',
    why: 'acceptance check 7'
  },
  {
    exam: 'biology',
    raw: [47, 6, 6, 1, 3, 2, 3],
    composite: 70,
    score: '4',
    why: 'acceptance check 7'
  },
  {
    exam: 'biology',
    raw: [32, 5, 6, 2, 4, 4, 3],
    composite: 62,
    score: '3 or 4',
    why: 'acceptance check 7'
  }
];

export const PLAN_CASES = [
  {
    exam: 'us-history',
    raw: [34, 2, 2, 1, 4, 3],
    goal: 5,
    lines: [
      ['dbq', 3],
      ['leq', 3],
      ['saq3', 2]
    ],
    reaches: 80.3,
    why: 'three free-response tasks suffice'
  },
  {
    exam: 'us-history',
    raw: [40, 2, 2, 2, 4, 3],
    goal: 5,
    lines: [
      ['dbq', 3],
      ['leq', 3]
    ],
    reaches: 82.4,
    why: "the spec's greedy list fits"
  },
  {
    exam: 'chemistry',
    raw: [30, 5, 5, 5, 2, 2, 2, 2],
    goal: 5,
    lines: [
      ['frq1', 5],
      ['frq2', 5],
      ['mc', 16]
    ],
    reaches: 74.2,
    why: 'acceptance check 4; the cut-off greedy list reaches only 66.3'
  },
  {
    exam: 'us-history',
    raw: [20, 2, 2, 2, 4, 3],
    goal: 5,
    lines: [
      ['dbq', 3],
      ['leq', 3],
      ['mc', 17]
    ],
    reaches: 80.2,
    why: 'the first three sections lack the headroom'
  },
  {
    exam: 'chemistry',
    raw: [0, 0, 0, 0, 0, 0, 0, 0],
    goal: 5,
    lines: [
      ['frq1', 10],
      ['other free response', 36],
      ['mc', 29]
    ],
    reaches: 74.2,
    why: 'pooled line'
  },
  {
    exam: 'us-government',
    raw: [0, 0, 0, 0, 0],
    goal: 5,
    lines: [
      ['concept', 3],
      ['other free response', 14],
      ['mc', 33]
    ],
    reaches: 80,
    why: 'pooled line'
  },
  {
    exam: 'english-language',
    raw: [30, 5, 5, 1],
    goal: 4,
    lines: [['argument', 2]],
    reaches: 69.7,
    why: 'among equals, the weakest essay comes first'
  },
  {
    exam: 'physics-1',
    raw: [38, 2, 2, 2, 2],
    goal: 5,
    lines: [
      ['frq2', 10],
      ['frq1', 4]
    ],
    reaches: 75,
    why: 'among equals, the most headroom comes first'
  },
  {
    exam: 'chemistry',
    raw: [18, 1, 3, 4, 1, 1, 1, 3],
    goal: 3,
    lines: [
      ['frq1', 9],
      ['frq2', 1]
    ],
    reaches: 41.1,
    why: 'need comes from the rounded composite'
  },
  {
    exam: 'cs-principles',
    raw: [49, 4],
    goal: 4,
    lines: [
      ['create', 2],
      ['mc', 2]
    ],
    reaches: 81,
    why: 'lands exactly on cutoff + margin'
  },
  {
    exam: 'us-history',
    raw: [34, 2, 3, 2, 3, 3],
    goal: 4,
    lines: [['dbq', 1]],
    reaches: 62.1,
    why: 'over the cutoff but close, so not yet on track'
  },
  {
    exam: 'us-history',
    raw: [55, 3, 3, 3, 7, 6],
    goal: 5,
    lines: [],
    reaches: 100,
    why: 'acceptance check 5'
  }
];

export const STREAK_CASES = [
  { tests: ['2026-03-01', '2026-03-02'], today: '2026-03-02', mon: 2, sun: 1 },
  { tests: ['2026-10-26', '2026-11-02'], today: '2026-11-02', mon: 2, sun: 2 },
  { tests: ['2026-12-21', '2026-12-28', '2027-01-04'], today: '2027-01-04', mon: 3, sun: 3 },
  { tests: ['2026-12-31', '2027-01-01'], today: '2027-01-01', mon: 1, sun: 1 },
  { tests: ['2026-04-06'], today: '2026-04-19', mon: 1, sun: 0 },
  { tests: ['2026-04-06'], today: '2026-04-20', mon: 0, sun: 0 },
  { tests: ['2026-04-06', '2026-04-13'], today: '2026-04-12', mon: 1, sun: 2 }
];

// Worked examples by other calculators' authors, who print two decimals. Where one gave only a
// free-response total, the split is ours.
export const PUBLISHED_CASES = [
  {
    exam: 'calculus-ab',
    raw: [23, 5, 5, 5, 5, 5, 5],
    composite: 53.33,
    from: 'github.com/helpbyrehan/buildingwAI'
  },
  {
    exam: 'calculus-bc',
    raw: [38, 7, 8, 6, 7, 5, 8],
    composite: 80.19,
    from: 'www.thecalculatorshub.com/general-calculators/calc-bc-score-calculator/ap-calc-bc-score-calculator/'
  },
  {
    exam: 'precalculus',
    raw: [0, 6, 6, 6, 6],
    composite: 37.5,
    from: 'github.com/helpbyrehan/buildingwAI'
  },
  {
    exam: 'statistics',
    raw: [30, 3, 3, 3, 3, 3, 2],
    composite: 71.88,
    from: 'cal94.calculator.city/?p=5692'
  },
  {
    exam: 'cs-principles',
    raw: [44, 4],
    composite: 64,
    from: 'codingace.net/general/ap_computer_science_principles_score.html'
  },
  {
    exam: 'cs-principles',
    raw: [25, 2],
    composite: 35,
    from: 'codingace.net/general/ap_computer_science_principles_score.html'
  },
  {
    exam: 'biology',
    raw: [30, 5, 5, 2, 2, 2, 2],
    composite: 51.47,
    from: 'github.com/h-soragaon/ap-score-predictor'
  },
  {
    exam: 'biology',
    raw: [15, 2, 1, 1, 0, 1, 0],
    composite: 19.85,
    from: 'github.com/h-soragaon/ap-score-predictor'
  },
  {
    exam: 'psychology',
    raw: [40, 4, 3],
    composite: 52.22,
    from: 'codingace.net/general/ap_psych_score.html'
  },
  {
    exam: 'us-history',
    raw: [35, 2, 2, 2, 4, 3],
    composite: 60.57,
    from: 'lumocalculator.com/math/apush-score-calculator'
  }
];

/** null is a row left out. */
export const SETUP_CASES = [
  {
    exam: 'calculus-ab',
    paper: { year: '2026-27' },
    raw: [30, 3, 3, 3, 3, 4, 4],
    composite: 54.2,
    score: '4',
    why: 'read as 30 of 45 this is a close call'
  },
  {
    exam: 'statistics',
    paper: { year: '2026-27' },
    raw: [28, 7, 6, 8, 5],
    composite: 65.8,
    score: '4',
    why: 'the new tasks'
  },
  {
    exam: 'precalculus',
    paper: { year: '2026-27' },
    raw: [25, 3, 3, 3, 2],
    composite: 54.4,
    score: '3 or 4',
    why: 'one multiple-choice row'
  },
  {
    exam: 'physics-1',
    paper: { questions: 50, freeResponsePoints: 45 },
    raw: [43, 22],
    composite: 67.4,
    score: '4',
    why: 'an older test'
  },
  {
    exam: 'us-history',
    paper: {},
    raw: [44, null, null, null, null, null],
    composite: 80,
    score: '5',
    restNeededFor4: 47,
    why: 'multiple choice only; as zeros it was 1 or 2'
  },
  {
    exam: 'us-history',
    paper: {},
    raw: [null, null, null, null, 4, null],
    composite: 57.1,
    score: '3 or 4',
    restNeededFor4: 61,
    why: 'one essay'
  },
  {
    exam: 'us-history',
    paper: {},
    raw: [44, null, null, null, 3, null],
    composite: 57.7,
    score: '3 or 4',
    restNeededFor4: 50,
    why: 'the other tasks follow the DBQ, not multiple choice'
  },
  {
    exam: 'calculus-bc',
    paper: { questions: 15 },
    raw: [9, 6, null, null, 4, null, null],
    composite: 57.8,
    score: '4',
    restNeededFor4: 42,
    why: 'a short set and two questions'
  },
  {
    exam: 'psychology',
    paper: {},
    raw: [70, null, null],
    composite: 93.3,
    score: '5',
    restNeededFor4: 12,
    why: 'the rest is hardly needed'
  },
  {
    exam: 'macroeconomics',
    paper: {},
    raw: [60, null, null, null],
    composite: 100,
    score: '5',
    restNeededFor4: 0,
    why: 'the goal is already safe'
  },
  {
    exam: 'cs-principles',
    paper: {},
    raw: [30, null],
    composite: 42.9,
    score: '1',
    restNeededFor4: 170,
    why: 'the goal is out of reach'
  },
  {
    exam: 'calculus-ab',
    paper: { worksheet: { total: 108, cutoffs: [33, 41, 54, 67] } },
    raw: [23, 5, 5, 4, 4, 4, 4],
    composite: 49.6,
    score: '4',
    why: 'the 2012 worksheet: 53.6 rounds to 54, with no close call'
  },
  {
    exam: 'calculus-ab',
    paper: { worksheet: { total: 108, cutoffs: [33, 41, 54, 67] } },
    raw: [22, 5, 5, 5, 4, 4, 4],
    composite: 49.4,
    score: '3',
    why: '53.4 rounds to 53'
  },
  {
    exam: 'chemistry',
    paper: { freeResponsePoints: 46, worksheet: { total: 100, cutoffs: [27, 42, 58, 72] } },
    raw: [35, 23],
    composite: 54.2,
    score: '3',
    why: 'the 2014 worksheet; our estimate says 3 or 4'
  },
  {
    exam: 'biology',
    paper: {
      questions: 119,
      freeResponsePoints: 40,
      worksheet: { total: 150, multipleChoice: 90, cutoffs: [40, 60, 76, 92] }
    },
    raw: [95, 14],
    composite: 61.9,
    score: '5',
    why: 'a worksheet with its own 60/40 weighting'
  },
  {
    exam: 'chemistry',
    paper: { worksheet: { total: 100, cutoffs: [27, 42, 58, 72] } },
    raw: [26, null, null, null, null, null, null, null],
    composite: 43.3,
    score: '3',
    restNeededFor4: 72,
    why: 'multiple choice alone, on a worksheet'
  }
];

export const BALANCED_CASES = [
  {
    exam: 'us-history',
    raw: [28, 2, 1, 1, 3, 2],
    goal: 4,
    lines: [
      ['leq', 2],
      ['mc', 6],
      ['pooled', 2]
    ],
    targets: [34, 2, 2, 1, 4, 4]
  },
  {
    exam: 'us-history',
    raw: [25, 2, 2, 2, 6, 5],
    goal: 5,
    lines: [['mc', 20]],
    targets: [45, 2, 2, 2, 6, 5]
  },
  {
    exam: 'us-history',
    raw: [38, 2, 2, 2, 4, 3],
    goal: 5,
    lines: [
      ['dbq', 2],
      ['mc', 7],
      ['leq', 2]
    ],
    targets: [45, 2, 2, 2, 6, 5]
  },
  {
    exam: 'us-history',
    raw: [34, 2, 2, 1, 4, 3],
    goal: 4,
    lines: [['leq', 1]],
    targets: [34, 2, 2, 1, 4, 4]
  },
  {
    exam: 'calculus-ab',
    raw: [22, 4, 3, 4, 1, 3, 0],
    goal: 4,
    lines: [
      ['frq6', 4],
      ['mc', 3],
      ['pooled', 10]
    ],
    targets: [25, 5, 5, 5, 5, 5, 4]
  },
  {
    exam: 'physics-1',
    raw: [14, 2, 3, 2, 1],
    goal: 3,
    lines: [
      ['mc', 5],
      ['frq4', 2],
      ['pooled', 6]
    ],
    targets: [19, 4, 5, 4, 3]
  },
  {
    exam: 'chemistry',
    raw: [38, 6, 5, 5, 2, 2, 2, 2],
    goal: 5,
    lines: [
      ['mc', 8],
      ['frq2', 2],
      ['pooled', 7]
    ],
    targets: [46, 7, 7, 7, 3, 3, 3, 3]
  },
  {
    exam: 'english-language',
    raw: [24, 4, 4, 4],
    goal: 4,
    lines: [['mc', 8]],
    targets: [32, 4, 4, 4]
  },
  {
    exam: 'english-language',
    raw: [33, 4, 4, 4],
    goal: 5,
    lines: [
      ['mc', 5],
      ['synthesis', 1],
      ['pooled', 2]
    ],
    targets: [38, 5, 5, 5]
  },
  {
    exam: 'statistics',
    raw: [28, 3, 2, 3, 2, 2, 1],
    goal: 5,
    lines: [
      ['frq6', 2],
      ['frq2', 1],
      ['pooled', 2]
    ],
    targets: [28, 3, 3, 3, 3, 3, 3]
  },
  {
    exam: 'environmental-science',
    raw: [44, 5, 5, 2],
    goal: 4,
    lines: [
      ['frq3', 4],
      ['mc', 6],
      ['pooled', 2]
    ],
    targets: [50, 6, 6, 6]
  },
  {
    exam: 'biology',
    raw: [0, 0, 0, 0, 0, 0, 0],
    goal: 5,
    lines: [
      ['mc', 51],
      ['frq1', 7],
      ['pooled', 19]
    ],
    targets: [51, 7, 7, 3, 3, 3, 3]
  }
];
