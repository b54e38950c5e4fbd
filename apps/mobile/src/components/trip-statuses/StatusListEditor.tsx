import {
  MAX_STATUS_COUNT,
  statusKindSchema,
  type TripStatusInput,
  type Workflow,
} from '@pourpace/shared/schemas/trip-statuses';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../theme/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ScreenFooter } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { StatusRow } from './StatusRow';
import { StatusSheet } from './StatusSheet';
import { useWorkflowDraft, type WorkflowDraft } from './use-workflow-draft';

function MissingKindsNotice({ statuses }: { statuses: TripStatusInput[] }): ReactNode {
  const { t } = useTranslation();
  const missingKinds = statusKindSchema.options.filter(
    (kind) => kind !== 'custom' && !statuses.some((status) => status.kind === kind),
  );
  if (missingKinds.length === 0) return null;
  const kinds = missingKinds.map((kind) => t(`tripStatuses.kinds.${kind}`)).join(', ');
  return (
    <Notice
      tone="warning"
      title={t('tripStatuses.missingKindsTitle')}
      message={t('tripStatuses.missingKindsMessage', { kinds })}
    />
  );
}

function EditorFooter({ draft, onAdd }: { draft: WorkflowDraft; onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFooter>
      {draft.errorMessage && <Notice tone="danger" title={draft.errorMessage} />}
      <Row>
        <Button
          variant="secondary"
          icon="add"
          label={t('tripStatuses.add')}
          disabled={draft.statuses.length >= MAX_STATUS_COUNT}
          onPress={onAdd}
        />
        <Button
          fill
          label={t('common.save')}
          disabled={!draft.canSave}
          loading={draft.isSaving}
          onPress={draft.saveChanges}
        />
      </Row>
    </ScreenFooter>
  );
}

interface StatusListEditorProps {
  workflow: Workflow;
  onRefresh(): Promise<unknown>;
}

export function StatusListEditor({ workflow, onRefresh }: StatusListEditorProps): ReactNode {
  const { t } = useTranslation();
  const draft = useWorkflowDraft(workflow);
  const [editedIndex, setEditedIndex] = useState<number | 'new' | null>(null);
  const closeSheet = (): void => setEditedIndex(null);
  return (
    <>
      <ScrollBody onRefresh={onRefresh}>
        <AppText variant="caption" color={colors.secondaryText}>
          {t('tripStatuses.explanation')}
        </AppText>
        {draft.statuses.map((status, index) => (
          <StatusRow
            key={status.id ?? index}
            status={status}
            index={index}
            isLast={index === draft.statuses.length - 1}
            onEdit={() => setEditedIndex(index)}
            onMove={(newIndex) => draft.moveStatus(index, newIndex)}
          />
        ))}
        <MissingKindsNotice statuses={draft.statuses} />
        {draft.hasChanges && (
          <Button variant="text" label={t('tripStatuses.discardChanges')} onPress={draft.discardChanges} />
        )}
      </ScrollBody>
      <EditorFooter draft={draft} onAdd={() => setEditedIndex('new')} />
      {editedIndex === 'new' && (
        <StatusSheet
          onApply={(status) => {
            draft.addStatus(status);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
      {typeof editedIndex === 'number' && (
        <StatusSheet
          key={draft.statuses[editedIndex]?.id}
          status={draft.statuses[editedIndex]}
          onApply={(status) => {
            draft.replaceStatus(editedIndex, status);
            closeSheet();
          }}
          onDelete={() => {
            draft.deleteStatus(editedIndex);
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
