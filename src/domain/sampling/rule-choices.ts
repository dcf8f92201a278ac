// What a rule's form offers, the likeliest first.
import { OTHER_LOT_FIELDS } from './lots';
import { isOwnKey } from '../records/own-fields';
import { isOfKind } from '../records/weld-fields';
import { groupingFieldsOf, ownFieldsOf, type WithOwnFields } from '../welds/project-fields';
import { includesStage, inStageOrder } from '../welds/stages';

type Offered = { key: string; label: string }[];

const USUAL_METHODS = ['RT', 'UT', 'MT', 'PT'];
const USUAL_LOTS = ['line', 'testPackage'];

export function methodsToSample(listed: readonly string[]): string[] {
  const usual = USUAL_METHODS.filter((method) => includesStage(listed, method));
  return inStageOrder(listed, [...usual, ...listed]);
}

/** A weld has one value in each of these. */
const builtInTexts = (project: WithOwnFields): Offered =>
  groupingFieldsOf(project).filter(
    ({ key }) => !isOwnKey(key) && (isOfKind(key, 'text') || isOfKind(key, 'joinedText')),
  );

export const percentFieldsOf = (project: WithOwnFields): Offered => [
  ...ownFieldsOf(project),
  ...builtInTexts(project),
];

export const lotFieldsOf = (project: WithOwnFields): Offered => [
  ...builtInTexts(project).filter(({ key }) => USUAL_LOTS.includes(key)),
  ...Object.entries(OTHER_LOT_FIELDS).map(([key, label]) => ({ key, label })),
  ...percentFieldsOf(project).filter(({ key }) => !USUAL_LOTS.includes(key)),
];
