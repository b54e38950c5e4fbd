import type { ImportEncoding, ImportResult } from '@pourpace/shared/schemas/imports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PickedFile } from '../device/files';
import { postCustomerFile } from '../services/imports.service';
import { useApi } from './use-session';

export interface ImportSource {
  file: PickedFile;
  encoding?: ImportEncoding;
}

export function useCustomerImport({
  dryRun,
}: {
  dryRun: boolean;
}): UseMutationResult<ImportResult, Error, ImportSource> {
  const api = useApi();
  return useMutation({
    mutationFn: async ({ file, encoding }) =>
      postCustomerFile(api, await file.readBytes(), { dry_run: dryRun, encoding }),
    meta: { skipRefetch: dryRun },
  });
}
