import {Platform} from 'react-native';
import type {EventView} from '../services/generated/api';
import {normalizeSearchText} from './normalizeSearchText';

type Venue = EventView['venue'];

/** Returns the address followed by the city, unless the director typed the city into the address. */
export function formatAddress({address, city}: Venue): string {
  const [cityName = ''] = normalizeSearchText(city).split(',');
  const [, ...partsAfterStreet] = normalizeSearchText(address).split(/[,\n]/);
  const hasCity = partsAfterStreet.some(part =>
    part.trim().startsWith(cityName),
  );
  return [address, !hasCity && city].filter(Boolean).join(', ');
}

/** Returns an Apple Maps link on iOS and a Google Maps link elsewhere. */
export function createDirectionsUrl(venue: Venue): string {
  const hasCoordinates = venue.lat !== null && venue.lng !== null;
  const destination = encodeURIComponent(
    hasCoordinates
      ? `${venue.lat},${venue.lng}`
      : formatAddress({...venue, address: venue.address || venue.name}),
  );
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}
