import { groupRepeats, type SectionStep } from '../../../model/sectionSteps';

/** `id` is the row's list key. */
export type EditorStep = SectionStep & { id: number };

export type StepsAction =
  | { type: 'append'; label: string }
  /** A `repeatCount` of 0 removes the step. */
  | { type: 'setRepeatCount'; id: number; repeatCount: number }
  | { type: 'move'; fromIndex: number; toIndex: number }
  | { type: 'replace'; labels: string[] };

export function createSteps(labels: string[]): EditorStep[] {
  return groupRepeats(labels).map((step, id) => ({ ...step, id }));
}

export function stepsReducer(
  steps: EditorStep[],
  action: StepsAction,
): EditorStep[] {
  switch (action.type) {
    case 'append': {
      const lastStep = steps.at(-1);
      if (lastStep?.label === action.label) {
        return [
          ...steps.slice(0, -1),
          { ...lastStep, repeatCount: lastStep.repeatCount + 1 },
        ];
      }
      const id = Math.max(0, ...steps.map(step => step.id)) + 1;
      return [...steps, { id, label: action.label, repeatCount: 1 }];
    }
    case 'setRepeatCount':
      return steps
        .map(step =>
          step.id === action.id
            ? { ...step, repeatCount: action.repeatCount }
            : step,
        )
        .filter(step => step.repeatCount > 0);
    case 'move': {
      const movedSteps = [...steps];
      const [step] = movedSteps.splice(action.fromIndex, 1);
      movedSteps.splice(Math.max(0, action.toIndex), 0, step);
      return movedSteps;
    }
    case 'replace':
      return createSteps(action.labels);
  }
}
