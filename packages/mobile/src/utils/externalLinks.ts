import { Platform } from 'react-native';

/** A search in Apple Maps on iOS, and in the user's choice of maps app on Android. */
export function createMapsUrl(query: string): string {
    const baseUrl = Platform.OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0';
    return `${baseUrl}?q=${encodeURIComponent(query)}`;
}

export function createMailUrl(addresses: string[], subject: string): string {
    const recipients = addresses.map((address) => address.split('@').map(encodeURIComponent).join('@'));
    return `mailto:${recipients.join(',')}?subject=${encodeURIComponent(subject)}`;
}
