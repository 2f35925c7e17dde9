import { AppError } from '@/domain/appError';
import { canUninstallApp } from '@/domain/apps/appFacts';
import type { InstalledApp } from '@/types/app';
import type { UninstallOutcome } from '@/types/gateway';

import type { JobContext } from '../jobContext';

/** Rejects with UNINSTALL_FORBIDDEN or DEVICE_ADMIN_ACTIVE. */
export async function assertUninstallable(context: JobContext, app: InstalledApp): Promise<void> {
  const { packageName } = app;
  if (!canUninstallApp(app, context.deviceInfo.ownPackageName)) {
    throw new AppError('UNINSTALL_FORBIDDEN', `${packageName} is a system app or this app.`);
  }
  const specialAccess = await context.packageGateway.getSpecialAccess([app]);
  if (specialAccess.get(packageName)?.DEVICE_ADMIN === 'GRANTED') {
    throw new AppError('DEVICE_ADMIN_ACTIVE', `${packageName} is an active device administrator.`);
  }
}

/**
 * Shows the system prompt once this app is in the foreground. `assertStillSafe` runs after that
 * wait, which can be long, and a rejection keeps the app.
 */
export async function requestUninstall(
  context: JobContext,
  packageName: string,
  assertStillSafe?: () => Promise<void>,
): Promise<UninstallOutcome> {
  await context.systemUi.waitForForeground();
  await assertStillSafe?.();
  if (context.isCancelRequested()) return 'kept';
  context.reportProgress('WAITING_FOR_UNINSTALLER');
  return context.packageGateway.requestUninstall(packageName);
}
