import { getLocalDate } from '@pourpace/shared/rules/time';
import { useNow } from './use-now';
import { useCompany } from './use-session';

/** The company's current date. A screen that stays open overnight moves to the next day. */
export function useToday(): string {
  return getLocalDate(useNow(60_000), useCompany().timezone);
}
