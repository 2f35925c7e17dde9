import { useStore } from 'zustand';

import { useIsAboutPermissionsOpen } from '@/app/navigation/useIsAboutPermissionsOpen';
import { useStores } from '@/providers/StoresProvider';
import type { Prompt } from '@/types/prompt';

import { InstallAccessPrompt, StorageAccessPrompt } from './AccessPrompts';
import { ArchivePrompt } from './archive/ArchivePrompt';
import {
  BackupExistsPrompt,
  BackupFileMissingPrompt,
  DeleteConfirmationPrompt,
} from './BackupPrompts';
import { BatchLimitPrompt, JobInterruptedPrompt } from './JobPrompts';
import {
  ImportedAppRiskPrompt,
  ImportedBatchRiskPrompt,
  OverwriteWarningPrompt,
  RestoreWarningsPrompt,
  RollbackConfirmationPrompt,
  SystemAppRollbackPrompt,
} from './RestorePrompts';
import { UninstallConfirmationPrompt } from './UninstallConfirmationPrompt';

/** Shows the question that a job is waiting on. */
export function PromptHost() {
  const prompt = useStore(useStores().promptStore, (state) => state.prompt);
  const isHidden = useIsAboutPermissionsOpen();
  // The key mounts a new overlay for each prompt, so a double tap cannot answer two of them.
  return prompt && !isHidden ? <PromptDialog key={prompt.id} prompt={prompt} /> : null;
}

function PromptDialog({ prompt }: { prompt: Prompt }) {
  switch (prompt.kind) {
    case 'STORAGE_ACCESS':
      return <StorageAccessPrompt prompt={prompt} />;
    case 'INSTALL_ACCESS':
      return <InstallAccessPrompt prompt={prompt} />;
    case 'BACKUP_EXISTS':
      return <BackupExistsPrompt prompt={prompt} />;
    case 'BACKUP_FILE_MISSING':
      return <BackupFileMissingPrompt prompt={prompt} />;
    case 'DELETE_CONFIRMATION':
      return <DeleteConfirmationPrompt prompt={prompt} />;
    case 'BATCH_LIMIT':
      return <BatchLimitPrompt prompt={prompt} />;
    case 'JOB_INTERRUPTED':
      return <JobInterruptedPrompt prompt={prompt} />;
    case 'IMPORTED_APP_RISK':
      return <ImportedAppRiskPrompt prompt={prompt} />;
    case 'IMPORTED_BATCH_RISK':
      return <ImportedBatchRiskPrompt prompt={prompt} />;
    case 'OVERWRITE_WARNING':
      return <OverwriteWarningPrompt prompt={prompt} />;
    case 'RESTORE_WARNINGS':
      return <RestoreWarningsPrompt prompt={prompt} />;
    case 'ROLLBACK_CONFIRMATION':
      return <RollbackConfirmationPrompt prompt={prompt} />;
    case 'SYSTEM_APP_ROLLBACK':
      return <SystemAppRollbackPrompt prompt={prompt} />;
    case 'UNINSTALL_CONFIRMATION':
      return <UninstallConfirmationPrompt prompt={prompt} />;
    default:
      return <ArchivePrompt prompt={prompt} />;
  }
}
