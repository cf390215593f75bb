import axios from 'axios';
import type { StoredSession } from '../src/services/types';

export interface ApiClient {
    session: StoredSession;
    /** Throws unless the status is below 400. */
    send<Result>(method: string, path: string, body?: unknown): Promise<Result>;
}

/** Signs in to a dev server without a code, and creates the user if needed. */
export async function signInToDevServer(apiUrl: string, email: string, displayName?: string): Promise<ApiClient> {
    const credentials = { email, display_name: displayName };
    const { data } = await axios.post<{ token: string; user: { id: string } }>(`${apiUrl}/dev/sign-in`, credentials);
    const headers = { Authorization: `Bearer ${data.token}` };
    return {
        session: { token: data.token, userId: data.user.id },
        async send(method, path, body) {
            const response = await axios.request({ url: apiUrl + path, method, headers, data: body, validateStatus: null });
            if (response.status >= 400)
                throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(response.data)}`);
            return response.data;
        },
    };
}
