import type { Workflow, WorkflowInput } from '@pourpace/shared/schemas/trip-statuses';
import type { ApiClient } from './api-client';

export function fetchWorkflow(api: ApiClient): Promise<Workflow> {
  return api.get('/trip-statuses');
}

export function saveWorkflow(api: ApiClient, input: WorkflowInput): Promise<Workflow> {
  return api.put('/trip-statuses', input);
}
