import type { ReactNode } from 'react';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionTitle } from '../ui/SectionTitle';

interface Share {
  label: string;
  color: string;
  size: number;
  valueText: string;
  note?: string;
}

/** A titled stacked bar with its legend. */
export function ShareCard({ title, shares }: { title: string; shares: Share[] }): ReactNode {
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        {shares.some(({ size }) => size > 0) && <ProgressBar label={title} segments={shares} />}
        {shares.map(({ label, color, note, valueText }) => (
          <Row key={label + color} accessible>
            <Icon name="ellipse" size={12} color={color} />
            <AppText style={{ flex: 1 }}>{label}</AppText>
            <AppText variant="small" color={colors.mutedText}>
              {note}
            </AppText>
            <AppText variant="bodyStrong" align="right" style={{ minWidth: 56 }}>
              {valueText}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}
