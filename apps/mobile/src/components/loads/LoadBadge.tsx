import type { Load, LoadState } from '@pourpace/shared/schemas/loads';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { colors } from '../../theme/theme';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';

export type LoadProgress = Pick<Load, 'state'> & Partial<Pick<Load, 'status_name' | 'status_color'>>;

interface LoadAppearance {
  label: string;
  color: string;
  icon: IconName;
}

const APPEARANCE_BY_STATE: Record<LoadState, Omit<LoadAppearance, 'label'>> = {
  planned: { color: colors.secondaryText, icon: 'time' },
  assigned: { color: colors.secondaryText, icon: 'cube' },
  active: { color: colors.info, icon: 'navigate' },
  delivered: { color: colors.success, icon: 'checkmark' },
  rejected: { color: colors.danger, icon: 'close-circle' },
  cancelled: { color: colors.mutedText, icon: 'ban' },
};

/** An active load shows its trip status; any other shows its state. */
export function getLoadAppearance({ state, status_name, status_color }: LoadProgress): LoadAppearance {
  const appearance = { ...APPEARANCE_BY_STATE[state], label: t(`loadStates.${state}`) };
  return state === 'active' && status_name && status_color
    ? { ...appearance, label: status_name, color: status_color }
    : appearance;
}

export function LoadBadge({ load }: { load: LoadProgress }): ReactNode {
  const { label, color } = getLoadAppearance(load);
  return <Badge label={label} color={color} />;
}
