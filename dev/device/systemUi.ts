import { AppError } from '@/domain/appError';
import type { PickedDocument, SystemUi } from '@/types/services';

import type { AppProcess } from './appProcess';
import { createDeferred } from './deferred';
import type { DeviceState } from './deviceState';
import { getContentSizeBytes } from './fileContent';
import { getFileName, isSharedPath } from './paths';
import type { FakeDocument } from './prompts';

export function createFakeSystemUi(state: DeviceState, appProcess: AppProcess): SystemUi {
  function grantDocument({ name, content, ...metadata }: FakeDocument): PickedDocument {
    const uri = `content://fake.documents/document/${state.documentsByUri.size + 1}`;
    const { reportedSizeBytes = getContentSizeBytes(content) } = metadata;
    state.documentsByUri.set(uri, content);
    return { uri, name, sizeBytes: reportedSizeBytes };
  }

  return {
    async shareFile(path, mimeType) {
      await appProcess.suspendIfKilled();
      const content = state.fileSystem.getNode(path)?.content;
      if (!content || (isSharedPath(path) && !state.settings.hasStorageAccess)) {
        throw new AppError('SHARE_FAILED', `Cannot read ${path}`);
      }
      const file = { name: getFileName(path), path, mimeType, content };
      const closing = appProcess.runPrompt({ kind: 'SHARE', file }, () => undefined);
      state.sharedFiles.push(file);
      await closing;
    },
    async pickDocuments() {
      await appProcess.suspendIfKilled();
      return appProcess.runPrompt({ kind: 'DOCUMENT_PICKER' }, (isConfirmed) =>
        isConfirmed ? state.selectedDocuments.map(grantDocument) : [],
      );
    },
    playLongPressHaptic() {
      state.uiState.hapticCount += 1;
    },
    setKeepAwake(isEnabled) {
      state.uiState.isKeepAwakeEnabled = isEnabled;
    },
    setColorScheme(preference) {
      state.uiState.colorScheme = preference;
    },
    hideSplashScreen() {
      state.uiState.isSplashScreenVisible = false;
    },
    addForegroundListener: appProcess.foregroundEvents.subscribe,
    async waitForForeground() {
      await appProcess.suspendIfKilled();
      if (appProcess.isInForeground()) return;
      const resumption = createDeferred();
      const unsubscribe = appProcess.foregroundEvents.subscribe(resumption.resolve);
      await resumption.promise;
      unsubscribe();
    },
  };
}
