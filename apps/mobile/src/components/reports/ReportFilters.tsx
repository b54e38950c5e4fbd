import { addDays } from '@pourpace/shared/rules/time';
import { MAX_REPORT_DAY_COUNT } from '@pourpace/shared/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/use-formatter';
import { PlantFilterChip } from '../plants/PlantFilterChip';
import { ChipBar } from '../ui/Chip';
import { DateChip } from '../ui/DateChip';
import { SelectChip } from '../ui/SelectChip';
import { RANGE_PRESETS, type DateRange, type RangePreset } from './report-ranges';

interface ReportFiltersProps {
  /** A preset follows the current date; a range is fixed. */
  selection: RangePreset | DateRange;
  range: DateRange;
  plantId: string | undefined;
  onSelectionChange(selection: RangePreset | DateRange): void;
  onPlantChange(plantId: string | undefined): void;
}

function clampDate(date: string, earliestDate: string, latestDate: string): string {
  if (date < earliestDate) return earliestDate;
  return date > latestDate ? latestDate : date;
}

/** Picking one end moves the other as far as a valid range requires. */
function CustomRangeChips({ range, onChange }: { range: DateRange; onChange(range: DateRange): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const selectStart = (from: string): void =>
    onChange({ from, to: clampDate(range.to, from, addDays(from, MAX_REPORT_DAY_COUNT - 1)) });
  const selectEnd = (to: string): void =>
    onChange({ from: clampDate(range.from, addDays(to, 1 - MAX_REPORT_DAY_COUNT), to), to });
  return (
    <ChipBar>
      <DateChip
        title={t('reports.firstDay')}
        label={t('reports.from', { date: formatDate(range.from) })}
        date={range.from}
        onSelect={selectStart}
      />
      <DateChip
        title={t('reports.lastDay')}
        label={t('reports.to', { date: formatDate(range.to) })}
        date={range.to}
        onSelect={selectEnd}
      />
    </ChipBar>
  );
}

export function ReportFilters({
  selection,
  range,
  plantId,
  onSelectionChange,
  onPlantChange,
}: ReportFiltersProps): ReactNode {
  const { t } = useTranslation();
  const selectedId = typeof selection === 'string' ? selection : 'custom';
  return (
    <>
      <ChipBar>
        <SelectChip
          highlighted
          title={t('reports.range')}
          options={[...RANGE_PRESETS, 'custom' as const].map((id) => ({ id, label: t(`reports.ranges.${id}`) }))}
          selectedId={selectedId}
          onSelect={(id) => onSelectionChange(id === 'custom' ? range : id)}
        />
        <PlantFilterChip includesDeactivated plantId={plantId} onChange={onPlantChange} />
      </ChipBar>
      {selectedId === 'custom' && <CustomRangeChips range={range} onChange={onSelectionChange} />}
    </>
  );
}
