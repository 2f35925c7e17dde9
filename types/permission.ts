export const PERMISSION_AREAS = [
  'INTERNET',
  'WIFI',
  'CAMERA',
  'LOCATION',
  'STORAGE',
  'CONTACTS',
  'MICROPHONE',
  'SMS',
  'PHONE_CALL',
  'PHONE_STATE',
  'BIOMETRICS',
  'CALENDAR',
  'BODY_SENSORS',
  'CALL_LOG',
  'VIBRATE',
  'TRANSMIT_IR',
  'NFC',
  'BILLING',
] as const;
export type PermissionArea = (typeof PERMISSION_AREAS)[number];

export interface PermissionInfo {
  name: string;
  /** Null for a permission that is described but does not score. */
  area: PermissionArea | null;
  title: string;
  description: string;
  weight: number;
  dangerous: boolean;
}

/** In ascending order of risk. */
export const RISK_LEVELS = ['NONE', 'LOW', 'MEDIUM', 'HIGH'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export interface AreaScore {
  area: PermissionArea;
  points: number;
}

export interface RiskAssessment {
  packageName: string;
  score: number;
  level: RiskLevel;
  /** Permissions with a weight above 0, highest weight first. */
  topPermissions: string[];
  /** Every area with a requested permission, including those with a weight of 0. */
  requestedAreas: PermissionArea[];
  /** Areas with points above 0, highest first. */
  areaScores: AreaScore[];
  /** The area that raised `level` to MEDIUM when the score alone is LOW. */
  levelRaisedBy: 'SMS' | 'CALL_LOG' | null;
}

export const SPECIAL_ACCESS_KINDS = [
  'ACCESSIBILITY',
  'DEVICE_ADMIN',
  'NOTIFICATION_LISTENER',
  'KEYBOARD',
  'OVERLAY',
  'ALL_FILES',
  'INSTALL_APPS',
  'USAGE',
] as const;
export type SpecialAccessKind = (typeof SPECIAL_ACCESS_KINDS)[number];

export type GrantState = 'GRANTED' | 'DENIED' | 'UNKNOWN';

/** A kind is absent when the app neither holds nor requests it. */
export type SpecialAccessStates = Partial<Record<SpecialAccessKind, GrantState>>;

export type PermissionChangeDetail =
  | {
      kind: 'PERMISSIONS_ADDED';
      addedPermissions: string[];
      /** Areas in which the app requested nothing before. */
      addedAreas: PermissionArea[];
      previousLevel: RiskLevel;
      level: RiskLevel;
    }
  | { kind: 'SPECIAL_ACCESS_GAINED'; gainedKinds: SpecialAccessKind[] }
  | { kind: 'HIGH_RISK_APP_INSTALLED' };

export interface PermissionChange {
  packageName: string;
  label: string;
  /** ISO 8601 time of the scan that found the change. */
  detectedAt: string;
  detail: PermissionChangeDetail;
}
