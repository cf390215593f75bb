import type { AppServices } from '../../src/services/types';

/** The services that differ between a phone and a browser. */
export type PlatformServices = Pick<AppServices, 'apiUrl' | 'tokenStore' | 'files' | 'DateTimePicker'>;

const DEV_SERVER_PORT = 4000;

export function getDevApiUrl(hostname: string): string {
    return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
