import { t } from 'i18next';
import type { z } from 'zod';

/** A zod issue, in the user's words. A message that a schema sets itself takes precedence over this. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') return t('form.required');
  switch (issue.code) {
    case 'too_small':
      return t(issue.origin === 'string' ? 'form.tooShort' : 'form.tooSmall', { minimum: Number(issue.minimum) });
    case 'too_big':
      return t(issue.origin === 'string' ? 'form.tooLong' : 'form.tooLarge', { maximum: Number(issue.maximum) });
    case 'not_multiple_of':
      return t('form.tooPrecise', { step: issue.divisor });
    case 'invalid_type':
      return t(issue.expected === 'int' ? 'form.wholeNumber' : 'form.invalidValue');
    case 'invalid_format':
      return t(issue.format === 'email' ? 'form.invalidEmail' : 'form.invalidValue');
    default:
      return t('form.invalidValue');
  }
}
