import type { MixStrength, StrengthSeries } from '@pourpace/shared/schemas/mix-strength';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStrength, formatTestMethod } from '../../components/quality/format-quality';
import { StrengthChart } from '../../components/quality/StrengthChart';
import { StrengthFigure } from '../../components/quality/StrengthFigure';
import { useAddSampleAction } from '../../components/quality/use-add-sample-action';
import { HeroCard } from '../../components/ui/Card';
import { Chip, ChipGroup } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Figure, FigureTile } from '../../components/ui/Figure';
import { Row } from '../../components/ui/Layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormatter } from '../../hooks/use-formatter';
import { useMixStrength } from '../../hooks/use-samples';
import { joinDetails, NO_VALUE } from '../../i18n/formatter';
import type { RouteProps } from '../../navigation/routes';
import { colors } from '../../theme/theme';

function SeriesStatistics({ series }: { series: StrengthSeries }): ReactNode {
  const { t } = useTranslation();
  const sampleCount = t('quality.mixStrength.sampleCount', { count: series.points.length });
  return (
    <>
      <SectionTitle title={joinDetails(sampleCount, formatTestMethod(series))} />
      <Row gap="md">
        <FigureTile
          icon="analytics"
          color={colors.teal}
          label={t('quality.mixStrength.mean')}
          value={series.mean_mpa}
        />
        <FigureTile
          icon="swap-vertical"
          color={colors.violet}
          label={t('quality.mixStrength.standardDeviation')}
          value={series.standard_deviation_mpa ?? NO_VALUE}
        />
      </Row>
    </>
  );
}

function SeriesDetails({ series, targetMpa }: { series: StrengthSeries; targetMpa: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const [pointIndex, setPointIndex] = useState(series.points.length - 1);
  const point = series.points[pointIndex] ?? series.points.at(-1);
  if (!point) return null;
  return (
    <>
      <HeroCard>
        <StrengthFigure
          label={joinDetails(t('quality.mixStrength.sampleMean'), formatDay(point.taken_at))}
          strengthMpa={point.mean_mpa}
        />
        <Row>
          <Figure label={t('quality.mixStrength.movingAverage')} value={formatStrength(point.moving_average_mpa)} />
          <Figure label={t('quality.target')} value={formatStrength(targetMpa)} />
        </Row>
        <StrengthChart
          points={series.points}
          targetMpa={Number(targetMpa)}
          selectedPoint={point}
          onSelect={setPointIndex}
        />
      </HeroCard>
      <ListRow
        icon="flask"
        iconColor={colors.teal}
        title={t('quality.samples.name', { label: point.label })}
        subtitle={t('quality.mixStrength.openSampleHint')}
        onPress={() => navigation.navigate('SampleDetail', { sampleId: point.sample_id })}
      />
      <SeriesStatistics series={series} />
    </>
  );
}

function MixStrengthDetails({ strength }: { strength: MixStrength }): ReactNode {
  const { t } = useTranslation();
  const addAction = useAddSampleAction();
  const [seriesIndex, setSeriesIndex] = useState(0);
  const series = strength.series[seriesIndex] ?? strength.series[0];
  if (!series) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('quality.mixStrength.emptyTitle')}
        message={t('quality.mixStrength.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      {strength.series.length > 1 && (
        <ChipGroup>
          {strength.series.map(formatTestMethod).map((label, index) => (
            <Chip key={label} label={label} selected={index === seriesIndex} onPress={() => setSeriesIndex(index)} />
          ))}
        </ChipGroup>
      )}
      <SeriesDetails key={seriesIndex} series={series} targetMpa={strength.target_strength_mpa} />
    </>
  );
}

export function MixStrengthScreen({ route }: RouteProps<'MixStrength'>): ReactNode {
  const { t } = useTranslation();
  const strengthQuery = useMixStrength(route.params.mixId);
  return (
    <Screen title={t('quality.mixStrength.title')} subtitle={strengthQuery.data?.mix_code}>
      <QueryContent query={strengthQuery}>
        {(strength) => (
          <ScrollBody onRefresh={strengthQuery.refetch}>
            <MixStrengthDetails strength={strength} />
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
