import { findStatusListViolation } from '@pourpace/shared/rules/status-list';
import type { TripStatusInput, Workflow, WorkflowInput } from '@pourpace/shared/schemas/trip-statuses';
import { t } from 'i18next';
import { useState } from 'react';
import { useSaveWorkflow } from '../../hooks/use-trip-statuses';
import { describeError } from '../../i18n/describe-error';
import { confirmDiscard } from '../form/confirm-discard';
import { useDiscardGuard } from '../form/use-discard-guard';
import { showSuccess } from '../ui/Toast';

export interface WorkflowDraft {
  statuses: TripStatusInput[];
  hasChanges: boolean;
  canSave: boolean;
  isSaving: boolean;
  /** Why the list is invalid or was not saved, in the user's words. */
  errorMessage: string | null;
  addStatus(status: TripStatusInput): void;
  replaceStatus(index: number, status: TripStatusInput): void;
  moveStatus(index: number, newIndex: number): void;
  deleteStatus(index: number): void;
  saveChanges(): void;
  discardChanges(): Promise<void>;
}

/** Follows `workflow` until the first edit, then keeps that version number, so that the server detects a conflict. */
export function useWorkflowDraft(workflow: Workflow): WorkflowDraft {
  const [editedWorkflow, setEditedWorkflow] = useState<WorkflowInput | null>(null);
  const saveMutation = useSaveWorkflow();
  const draft: WorkflowInput = editedWorkflow ?? workflow;
  const hasChanges = editedWorkflow !== null;
  const violation = findStatusListViolation(draft.items);
  const terminalIndex = draft.items.findIndex((status) => status.is_terminal);
  useDiscardGuard(hasChanges);

  function editItems(mutateItems: (items: TripStatusInput[]) => unknown): void {
    const items = [...draft.items];
    mutateItems(items);
    setEditedWorkflow({ ...draft, items });
    saveMutation.reset();
  }

  function clearChanges(): void {
    setEditedWorkflow(null);
    saveMutation.reset();
  }

  return {
    statuses: draft.items,
    hasChanges,
    canSave: hasChanges && violation === null,
    isSaving: saveMutation.isPending,
    errorMessage: violation
      ? t(`tripStatuses.errorReasons.${violation}`)
      : saveMutation.error && describeError(saveMutation.error),
    addStatus(status) {
      const index = status.is_terminal || terminalIndex === -1 ? draft.items.length : terminalIndex;
      editItems((items) => items.splice(index, 0, status));
    },
    replaceStatus: (index, status) => editItems((items) => items.splice(index, 1, status)),
    moveStatus: (index, newIndex) => editItems((items) => items.splice(newIndex, 0, ...items.splice(index, 1))),
    deleteStatus: (index) => editItems((items) => items.splice(index, 1)),
    saveChanges() {
      saveMutation.mutate(draft, {
        onSuccess() {
          clearChanges();
          showSuccess(t('tripStatuses.saved'));
        },
      });
    },
    async discardChanges() {
      if (await confirmDiscard()) clearChanges();
    },
  };
}
