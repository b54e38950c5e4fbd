import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Layout';
import { SectionTitle } from '../ui/SectionTitle';

const INITIAL_ROW_COUNT = 8;
const ADDED_ROW_COUNT = 30;

interface TableCardProps {
  title: string;
  /** `weight` is the column's share of the width. */
  columns: { header: string; weight: number }[];
  rows: string[][];
}

/** A titled table, hidden while it has no rows. Every column but the first is aligned right. */
export function TableCard({ title, columns, rows }: TableCardProps): ReactNode {
  const { t } = useTranslation();
  const [visibleRowCount, setVisibleRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) return null;

  const renderCells = (cells: string[], color: string): ReactNode =>
    columns.map(({ header, weight }, index) => (
      <AppText
        key={header}
        variant="caption"
        color={color}
        align={index === 0 ? 'left' : 'right'}
        numberOfLines={2}
        style={{ flex: weight }}
      >
        {cells[index]}
      </AppText>
    ));
  return (
    <>
      <SectionTitle title={title} />
      <Card style={styles.table}>
        <Row gap="xs" align="flex-end" aria-hidden style={styles.header}>
          {renderCells(
            columns.map(({ header }) => header),
            colors.mutedText,
          )}
        </Row>
        {rows.slice(0, visibleRowCount).map((cells, rowIndex) => (
          <Row
            key={rowIndex}
            gap="xs"
            accessible
            aria-label={columns.map(({ header }, index) => `${header}: ${cells[index]}`).join(', ')}
            style={styles.row}
          >
            {renderCells(cells, colors.text)}
          </Row>
        ))}
        {rows.length > visibleRowCount && (
          <Button
            variant="text"
            label={t('reports.showMore')}
            onPress={() => setVisibleRowCount(visibleRowCount + ADDED_ROW_COUNT)}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingHorizontal: 14, paddingVertical: spacing.xs },
  header: { paddingVertical: spacing.sm },
  row: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
});
