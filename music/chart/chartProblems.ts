import { splitLines } from './syntax';

export type ChartProblem = {
  /** One-based, as the user counts lines. */
  lineNumber: number;
  /** Fit to show to the user. */
  message: string;
};

const UNMATCHED_BRACKET = /\[[^[\]]*(?:\[|$)/;

/** One problem for each line that has a `[` without its `]`. */
export function findChartProblems(chartText: string): ChartProblem[] {
  const problems: ChartProblem[] = [];
  splitLines(chartText).forEach((line, lineIndex) => {
    if (UNMATCHED_BRACKET.test(line)) {
      const lineNumber = lineIndex + 1;
      problems.push({
        lineNumber,
        message: `Line ${lineNumber} has a [ without a closing ].`,
      });
    }
  });
  return problems;
}
