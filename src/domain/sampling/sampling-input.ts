import { z } from 'zod';

import type { SamplingPlan, SamplingRule } from '../records';
import { readPercentage } from './percentages';
import { requiredText, text } from '../forms/fields';
import { groupingKeyInput } from '../welds/required-stages-input';
import { stageKey } from '../welds/stages';
import { weldIdKey } from '../welds/weld-ids';

const optionalField = z.union([z.literal(''), groupingKeyInput]);

export const samplingRuleInput = z
  .object({
    method: requiredText('Choose a method.'),
    percent: text(),
    percentField: optionalField,
    onlyField: optionalField,
    onlyValue: text(),
    lotBy: z.union([z.enum(['drawing', 'month']), optionalField]),
  })
  .transform((typed, context): SamplingRule => {
    const { method, percentField, onlyField, onlyValue, lotBy } = typed;
    const refuse = (field: keyof typeof typed, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    // In a box labelled Percentage, a bare 1 is in no doubt.
    const percent = readPercentage(typed.percent.replace(/^1([.,]0*)?$/, '1%'), method);
    if (percent === 'unreadable' || (percent === 'blank' && !percentField))
      refuse('percent', 'Enter a percentage from 0 to 100.');
    if (onlyField && !onlyValue) refuse('onlyValue', 'Choose or enter a value.');
    return {
      method,
      only: onlyField ? { field: onlyField, value: onlyValue } : null,
      percent: typeof percent === 'number' ? percent : null,
      percentField: percentField || null,
      lotBy: lotBy || null,
    };
  });

const scopeOf = ({ method, only }: SamplingRule): string =>
  `${stageKey(method)} ${only?.field} ${weldIdKey(only?.value ?? '')}`;

export const samplingInput = z
  .object({ rules: z.array(samplingRuleInput), notRejectIds: z.array(z.string()) })
  .transform(({ rules, notRejectIds }, context): SamplingPlan => {
    rules.map(scopeOf).forEach((scope, index, scopes) => {
      if (scopes.indexOf(scope) === index) return;
      const message = 'Another rule has this method for the same welds. Change or remove one.';
      context.addIssue({ code: 'custom', path: ['rules', index, 'method'], message });
    });
    return { rules, notRejects: notRejectIds.map((statusId) => ({ statusId })) };
  });

export type SamplingRuleInput = z.input<typeof samplingRuleInput>;
export type SamplingInput = z.input<typeof samplingInput>;

/** The app proposes no method and no percentage. */
export const BLANK_RULE: SamplingRuleInput = {
  method: '',
  percent: '',
  percentField: '',
  onlyField: '',
  onlyValue: '',
  lotBy: '',
};

export const planAsInput = ({ rules, notRejects }: SamplingPlan): SamplingInput => ({
  rules: rules.map(({ method, only, percent, percentField, lotBy }) => ({
    method,
    percent: percent === null ? '' : `${percent}%`,
    percentField: percentField ?? '',
    onlyField: only?.field ?? '',
    onlyValue: only?.value ?? '',
    lotBy: lotBy ?? '',
  })),
  notRejectIds: notRejects.map(({ statusId }) => statusId),
});
