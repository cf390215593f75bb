import { requireHttpsUrl } from '../../src/services/apiUrl';

describe('requireHttpsUrl', () => {
    it.each(['http://api.example.com', '', undefined])('rejects %p', (apiUrl) => {
        expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
    });

    it('removes a trailing slash', () => {
        expect(requireHttpsUrl('https://api.example.com/')).toBe('https://api.example.com');
    });
});
