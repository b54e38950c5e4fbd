import {
  getDocumentName,
  type DocumentBanner,
  type DocumentField,
  type DocumentModel,
  type DocumentSection,
  type DocumentTable,
} from '@pourpace/shared/documents/document-model';
import { renderSignatureSvg } from '@pourpace/shared/documents/markup';
import { PRINT_COLORS } from '@pourpace/shared/documents/print-colors';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { radii, spacing } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

function Banner({ tone, title, text }: DocumentBanner): ReactNode {
  const { text: color, fill } = PRINT_COLORS[tone];
  return (
    <View accessible style={[styles.banner, { backgroundColor: fill }]}>
      <AppText variant="subtitle" color={color}>
        {title}
      </AppText>
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </View>
  );
}

function Paragraph({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color={PRINT_COLORS.text}>
      {text}
    </AppText>
  );
}

function Fields({ fields, columnCount }: { fields: DocumentField[]; columnCount: number }): ReactNode {
  return (
    <View style={styles.fields}>
      {fields.map(({ label, value }) => (
        <View accessible key={label} style={[styles.field, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <AppText variant="small" color={PRINT_COLORS.muted}>
            {label}
          </AppText>
          <Paragraph text={value} />
        </View>
      ))}
    </View>
  );
}

/** A phone is too narrow for the columns, so each row is a block: its first and last cells, then the others. */
function Table({ columns, rows }: DocumentTable): ReactNode {
  return rows.map((row, rowIndex) => {
    const cells = columns.map(({ label }, index) => ({ label, value: row[index] ?? '' }));
    return (
      <Column key={rowIndex} gap="xs" style={styles.tableRow}>
        <Row justify="space-between">
          <AppText variant="captionStrong" color={PRINT_COLORS.text}>
            {row[0]}
          </AppText>
          <AppText variant="captionStrong" color={PRINT_COLORS.text} align="right">
            {row.at(-1)}
          </AppText>
        </Row>
        <Fields fields={cells.slice(1, -1).filter((cell) => cell.value !== '')} columnCount={3} />
      </Column>
    );
  });
}

function SectionContent({ section }: { section: DocumentSection }): ReactNode {
  switch (section.kind) {
    case 'fields':
      return <Fields fields={section.fields} columnCount={2} />;
    case 'table':
      return <Table columns={section.columns} rows={section.rows} />;
    case 'paragraphs':
      return section.paragraphs.map((text, index) => <Paragraph key={index} text={text} />);
    case 'signature':
      return (
        <>
          <SvgXml xml={renderSignatureSvg(section)} width="100%" height={100} />
          <Paragraph text={section.caption} />
        </>
      );
  }
}

/** The document on white paper, laid out for the width of a phone. */
export function DocumentPreview({ document }: { document: DocumentModel }): ReactNode {
  const { companyName, banner, watermark, sections } = document;
  return (
    <Column gap="lg" style={styles.paper}>
      <Column>
        <AppText variant="bodyStrong" color={PRINT_COLORS.accent}>
          {companyName}
        </AppText>
        <AppText variant="title" color={PRINT_COLORS.text}>
          {getDocumentName(document)}
        </AppText>
      </Column>
      {banner && <Banner {...banner} />}
      {sections.map((section) => (
        <Column key={section.heading} gap="sm">
          <Row justify="space-between">
            <AppText role="heading" variant="subtitle" color={PRINT_COLORS.text}>
              {section.heading}
            </AppText>
            {watermark !== undefined && (
              <AppText variant="overline" color={PRINT_COLORS.danger.text}>
                {watermark}
              </AppText>
            )}
          </Row>
          <SectionContent section={section} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: PRINT_COLORS.paper },
  banner: { padding: spacing.md, borderRadius: radii.tile },
  fields: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  field: { paddingRight: spacing.sm },
  tableRow: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: PRINT_COLORS.rule },
});
