import * as v from 'valibot';
import type { Schemas } from '../services/api/types';

export type ResponderRules = Schemas['ResponderRules'];
export type ValidationRule = Schemas['ValidationRule'];

export const NUMBER_RULE_TYPES = [
  'numberGreaterThan',
  'numberAtLeast',
  'numberLessThan',
  'numberAtMost',
  'numberEqual',
  'numberNotEqual',
  'numberBetween',
  'numberNotBetween',
  'number',
  'wholeNumber',
] as const;

const validationRuleSchema = v.object({
  type: v.picklist([
    ...NUMBER_RULE_TYPES,
    'textContains',
    'textNotContains',
    'email',
    'url',
    'patternContains',
    'patternNotContains',
    'patternMatches',
    'patternNotMatches',
    'lengthAtMost',
    'lengthAtLeast',
    'selectAtLeast',
    'selectAtMost',
    'selectExactly',
    'onePerColumn',
  ]),
  arguments: v.array(v.string()),
  message: v.string(),
});

export const responderRulesSchema: v.GenericSchema<ResponderRules> = v.object({
  isClosed: v.boolean(),
  blockers: v.array(
    v.picklist([
      'signInRequired',
      'oneResponseOnly',
      'fileUpload',
      'verifiedEmail',
      'responseCopy',
    ]),
  ),
  afterSectionJumps: v.array(
    v.object({
      sectionId: v.nullable(v.string()),
      jump: v.object({
        action: v.picklist(['next', 'restart', 'submit', 'section']),
        sectionId: v.nullable(v.string()),
      }),
    }),
  ),
  validationRules: v.record(v.string(), v.array(validationRuleSchema)),
});
