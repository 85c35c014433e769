import {t} from 'i18next';

import type {Option} from '../../components/fields/OptionRow';

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Lists North America's zones by their everyday names, then every other zone that the device knows. */
export function listTimeZoneOptions(
  selectedTimeZone: string,
): Option<string>[] {
  const commonNames: Record<string, string> = t('eventSetup:timeZones', {
    returnObjects: true,
  });
  const timeZones = new Set([
    ...Object.keys(commonNames),
    selectedTimeZone,
    getDeviceTimeZone(),
    // Hermes does not implement `supportedValuesOf`.
    ...(Intl.supportedValuesOf?.('timeZone') ?? []),
  ]);
  return [...timeZones].map(timeZone => {
    const parts = timeZone.replaceAll('_', ' ').split('/').reverse();
    return {
      value: timeZone,
      label:
        commonNames[timeZone] ??
        t('eventSetup:otherTimeZone', {city: parts[0]}),
      description: timeZone in commonNames ? parts[0] : parts[1],
    };
  });
}
