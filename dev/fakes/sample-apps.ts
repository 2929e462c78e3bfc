import type { InstalledApp } from '@/native/system-integration';

// lucide glyphs as PNG data URIs, because Android's Image decodes no SVG.
import icons from './sample-app-icons.json';

const LABELS: Record<keyof typeof icons, string> = {
  bank: 'Bank',
  browser: 'Browser',
  cafe: 'Café Rewards',
  calendar: 'Calendar',
  camera: 'Camera',
  mail: 'Mail',
  maps: 'Maps',
  messages: 'Messages',
  music: 'Music',
  photos: 'Photos',
  taxi: 'Taxi',
  transit: 'Transit: Metro, Bus and Regional Train Tickets',
  video: 'Video',
  weather: 'Weather',
};

export const SAMPLE_APPS: InstalledApp[] = Object.entries(icons).map(([name, iconUri]) => ({
  packageName: `com.example.${name}`,
  label: LABELS[name as keyof typeof icons],
  iconUri,
}));

/** Returns numbered copies of the sample apps. */
export function createSampleApps(appCount: number): InstalledApp[] {
  return Array.from({ length: appCount }, (_, index) => {
    const { packageName, label, iconUri } = SAMPLE_APPS[index % SAMPLE_APPS.length]!;
    const copyNumber = Math.floor(index / SAMPLE_APPS.length) + 1;
    return { packageName: `${packageName}${copyNumber}`, label: `${label} ${copyNumber}`, iconUri };
  });
}
