import type { AccessGateway } from '@/types/gateway';

import type { CallContext, FakeCalls } from './callContext';
import { getPromptSubject } from './packageFacts';
import type { SystemPrompt } from '../prompts';
import type { DeviceSettings } from '../settings';

function requestGrant(context: CallContext, prompt: SystemPrompt, grant: Partial<DeviceSettings>) {
  return context.appProcess.runPrompt(prompt, (isConfirmed) => {
    if (isConfirmed) context.updateSettings(grant);
  });
}

function deactivateDeviceAdmins({ packages: { controls } }: CallContext): void {
  for (const { packageName, specialAccess } of controls.listApps()) {
    const { DEVICE_ADMIN: adminState, ...otherStates } = specialAccess;
    if (adminState) controls.setSpecialAccess(packageName, otherStates);
  }
}

export const accessCalls: FakeCalls<AccessGateway> = {
  getAccessStatus: ({ settings: { hasStorageAccess, canInstallPackages, hasUsageAccess } }) => ({
    hasStorageAccess,
    canInstallPackages,
    hasUsageAccess,
  }),

  requestStorageAccess: (context) =>
    requestGrant(context, { kind: 'STORAGE_ACCESS' }, { hasStorageAccess: true }),

  requestVisibilityAccess: (context) =>
    requestGrant(context, { kind: 'VISIBILITY_ACCESS' }, { isVisibilityLimited: false }),

  openSettingsPage(context, page) {
    switch (page.kind) {
      case 'UNKNOWN_SOURCES':
        return requestGrant(context, page, { canInstallPackages: true });
      case 'USAGE_ACCESS':
        return requestGrant(context, page, { hasUsageAccess: true });
      case 'DEVICE_ADMINS':
        return context.appProcess.runPrompt(page, (isConfirmed) => {
          if (isConfirmed) deactivateDeviceAdmins(context);
        });
      case 'APP_DETAILS': {
        const app = context.packages.controls.getApp(page.packageName);
        const subject = getPromptSubject(app ?? { packageName: page.packageName, label: null });
        return context.appProcess.runPrompt({ kind: page.kind, ...subject }, () => undefined);
      }
    }
  },
};
