import Calendar from 'lucide-react-native/icons/calendar';
import Camera from 'lucide-react-native/icons/camera';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import Folder from 'lucide-react-native/icons/folder';
import Globe from 'lucide-react-native/icons/globe';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Mic from 'lucide-react-native/icons/mic';
import Nfc from 'lucide-react-native/icons/nfc';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Radio from 'lucide-react-native/icons/radio';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wifi from 'lucide-react-native/icons/wifi';

import type { IconComponent } from '@/components/IconDisc';
import type { Tone } from '@/config/theme';
import { getAreaWeight, getPermissionInfo } from '@/domain/permissions/permissionTable';
import type { PermissionArea } from '@/types/permission';

interface Appearance {
  icon: IconComponent;
  tone: Tone;
}

const TONES_BY_WEIGHT: Tone[] = ['success', 'info', 'warning', 'error'];

const AREA_ICONS: Record<PermissionArea, IconComponent> = {
  INTERNET: Globe,
  WIFI: Wifi,
  CAMERA: Camera,
  LOCATION: MapPin,
  STORAGE: Folder,
  CONTACTS: Users,
  MICROPHONE: Mic,
  SMS: MessageSquare,
  PHONE_CALL: Phone,
  PHONE_STATE: Smartphone,
  BIOMETRICS: FingerprintPattern,
  CALENDAR: Calendar,
  BODY_SENSORS: HeartPulse,
  CALL_LOG: PhoneIncoming,
  VIBRATE: Vibrate,
  TRANSMIT_IR: Radio,
  NFC: Nfc,
  BILLING: CreditCard,
};

export function getAreaAppearance(area: PermissionArea): Appearance {
  return { icon: AREA_ICONS[area], tone: TONES_BY_WEIGHT[getAreaWeight(area)] ?? 'neutral' };
}

export function getPermissionAppearance(permissionName: string): Appearance {
  const area = getPermissionInfo(permissionName)?.area;
  return area ? getAreaAppearance(area) : { icon: KeyRound, tone: 'neutral' };
}
