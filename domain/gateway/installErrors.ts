import type { ErrorCode } from '@/types/errors';

/** The final values of `PackageInstaller.EXTRA_STATUS`. */
export const INSTALL_STATUS = {
  SUCCESS: 0,
  FAILURE: 1,
  BLOCKED: 2,
  ABORTED: 3,
  INVALID: 4,
  CONFLICT: 5,
  STORAGE: 6,
  INCOMPATIBLE: 7,
  TIMEOUT: 8,
} as const;

const CODES_BY_STATUS: Record<number, ErrorCode> = {
  [INSTALL_STATUS.BLOCKED]: 'INSTALL_POLICY_BLOCKED',
  [INSTALL_STATUS.ABORTED]: 'INSTALL_CANCELLED',
  [INSTALL_STATUS.INVALID]: 'INSTALL_INVALID_APK',
  [INSTALL_STATUS.CONFLICT]: 'INSTALL_CONFLICT',
  [INSTALL_STATUS.STORAGE]: 'STORAGE_FULL',
  [INSTALL_STATUS.INCOMPATIBLE]: 'INSTALL_INCOMPATIBLE',
  [INSTALL_STATUS.TIMEOUT]: 'INSTALL_TIMEOUT',
};

// One status covers several causes: a downgrade is INVALID and a Play Protect rejection is ABORTED.
const CODES_BY_MESSAGE: [RegExp, ErrorCode][] = [
  [/VERSION_DOWNGRADE/, 'INSTALL_DOWNGRADE'],
  [/UPDATE_INCOMPATIBLE|SHARED_USER_INCOMPATIBLE/, 'INSTALL_CONFLICT'],
  [/MISSING_SPLIT/, 'INSTALL_MISSING_SPLITS'],
  [/DEPRECATED_SDK_VERSION/, 'INSTALL_TARGET_SDK_TOO_OLD'],
  [/OLDER_SDK/, 'INSTALL_MIN_SDK_TOO_NEW'],
  [/NO_MATCHING_ABIS|CPU_ABI_INCOMPATIBLE/, 'INSTALL_ABI_MISMATCH'],
  [/INSUFFICIENT_STORAGE/, 'STORAGE_FULL'],
  [/USER_RESTRICTED|VERIFICATION_FAILURE/, 'INSTALL_POLICY_BLOCKED'],
  // Xiaomi and Huawei ROMs answer every session from an ordinary app with this message.
  [/INTERNAL_ERROR: Permission Denied/i, 'INSTALL_SESSION_REJECTED'],
];

/**
 * The message format is not a platform contract, so an unrecognized `message` falls back to
 * `status`. No status means INSTALL_BLOCKED: `canInstallPackages` decides that before a session.
 */
export function getInstallErrorCode(status: number, message: string | null): ErrorCode {
  const match = CODES_BY_MESSAGE.find(([pattern]) => pattern.test(message ?? ''));
  return match?.[1] ?? CODES_BY_STATUS[status] ?? 'INSTALL_FAILED';
}
