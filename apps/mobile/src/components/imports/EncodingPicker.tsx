import { importEncodingSchema, type ImportEncoding } from '@pourpace/shared/schemas/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { OptionSheet } from '../ui/OptionSheet';

export interface EncodingChoice {
  encoding: ImportEncoding | undefined;
  onSelectEncoding(encoding: ImportEncoding): void;
}

/** Shows `sampleText` as it was decoded, and lets the user choose another encoding if it looks wrong. */
export function EncodingPicker({
  sampleText,
  encoding,
  onSelectEncoding,
}: EncodingChoice & { sampleText: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Notice
        tone="info"
        icon="language-outline"
        title={t('imports.checkLetters')}
        message={t('imports.checkLettersHint', { sampleText })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('imports.encodingTitle')}
          options={importEncodingSchema.options.map((id) => ({ id, label: t(`imports.encodings.${id}`) }))}
          selectedId={encoding}
          onSelect={onSelectEncoding}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
