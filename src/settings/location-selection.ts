import { FASTEST, type Settings } from './settings-store';

export type LocationSelection = Pick<Settings, 'selectedCountry' | 'selectedSource'>;

export const FASTEST_FREE: LocationSelection = { selectedCountry: FASTEST, selectedSource: 'free' };
export const FASTEST_PREMIUM: LocationSelection = { ...FASTEST_FREE, selectedSource: 'premium' };

export function getLocationSelection(settings: Settings): LocationSelection {
  return { selectedCountry: settings.selectedCountry, selectedSource: settings.selectedSource };
}

export function isSameLocation(first: LocationSelection, second: LocationSelection): boolean {
  return (
    first.selectedCountry === second.selectedCountry &&
    first.selectedSource === second.selectedSource
  );
}

export function matchesCountry(selectedCountry: string, server: { countryCode: string }): boolean {
  return selectedCountry === FASTEST || selectedCountry === server.countryCode;
}
