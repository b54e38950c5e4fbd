import { useMemo } from 'react';
import { createFormatter, type Formatter } from '../i18n/formatter';
import { useCompany } from './use-session';

/** Formats times in the company's time zone and volumes in its unit. */
export function useFormatter(): Formatter {
  const { timezone, volume_unit } = useCompany();
  return useMemo(() => createFormatter(timezone, volume_unit), [timezone, volume_unit]);
}
