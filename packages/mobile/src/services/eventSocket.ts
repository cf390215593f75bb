import type { Unsubscribe } from './types';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

/**
 * Keeps the server's event socket open. `onEvent` is called whenever the app's data may be stale: after a change,
 * and after the socket opens or drops. The refetch that follows also discovers an ended session or a lost connection.
 */
export function openEventSocket(apiUrl: string, token: string, onEvent: () => void): Unsubscribe {
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;

    function scheduleReconnect(): void {
        if (failureCount === 0) onEvent();
        const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
        failureCount += 1;
        // The jitter spreads the reconnections that follow a server restart.
        reconnectTimer = setTimeout(connectSocket, delayMs * (0.5 + Math.random() / 2));
    }

    function connectSocket(): void {
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
        socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
        socket.onmessage = () => {
            failureCount = 0;
            onEvent();
        };
        // Every error is followed by a close event.
        socket.onerror = () => undefined;
        socket.onclose = scheduleReconnect;
    }

    connectSocket();
    return () => {
        clearTimeout(reconnectTimer);
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
    };
}
