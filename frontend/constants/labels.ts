import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Category, Track } from '@nursing/shared/bank';
import { withCommas } from '@nursing/shared/text';

export type IconName = keyof typeof Ionicons.glyphMap;

export const TRACK_LABELS: Record<
  Track,
  { name: string; asPerson: string; icon: IconName; panelsLookFor: string }
> = {
  student: {
    name: 'Student',
    asPerson: 'a student',
    icon: 'school-outline',
    panelsLookFor: 'Panels look for reliability, knowing your scope and getting the nurse early.',
  },
  newGrad: {
    name: 'New grad',
    asPerson: 'a new grad',
    icon: 'leaf-outline',
    panelsLookFor: 'Panels look for safe judgment, timely escalation and being teachable.',
  },
  residency: {
    name: 'Residency applicant',
    asPerson: 'a residency applicant',
    icon: 'people-outline',
    panelsLookFor: 'Panels look for program fit, clear learning goals and how you use feedback.',
  },
  experienced: {
    name: 'Experienced nurse',
    asPerson: 'an experienced nurse',
    icon: 'ribbon-outline',
    panelsLookFor: 'Panels look for independent judgment, outcomes and leading others.',
  },
};

export const CATEGORY_LABELS: Record<Category, { name: string; full: string }> = {
  common: { name: 'Common', full: 'Common questions' },
  behavioral: { name: 'Behavioral', full: 'Behavioral and STAR' },
  clinical: { name: 'Clinical', full: 'Clinical scenarios' },
  ethics: { name: 'Ethics', full: 'Ethics and safety' },
  specialty: { name: 'Specialty', full: 'Specialty' },
};

const PACK_ICONS: Record<string, IconName> = {
  'med-surg': 'bed-outline',
  icu: 'pulse-outline',
  emergency: 'flash-outline',
  'labor-delivery': 'woman-outline',
  pediatrics: 'balloon-outline',
  perioperative: 'cut-outline',
  'mental-health': 'chatbubbles-outline',
  oncology: 'ribbon-outline',
};

export function packIcon(packId: string): IconName {
  return PACK_ICONS[packId] ?? 'medkit-outline';
}

export function plural(count: number, noun: string): string {
  return `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** 95 as "1:35". */
export function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
