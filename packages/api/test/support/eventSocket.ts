import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';
import { POLLING } from './loopback.js';

/** Connects to /events and records the messages. The socket is closed when the test ends. */
export async function openSocket(baseUrl: string, options: ClientOptions = {}) {
    const socket = new WebSocket(`${baseUrl}/events`, options);
    const messages = [];
    socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
    const closeCode = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');
    onTestFinished(() => socket.terminate());
    return { socket, messages, closeCode, authenticate: (token) => socket.send(JSON.stringify({ type: 'authenticate', token })) };
}

export async function openAuthenticatedSocket(baseUrl: string, token: string, options: ClientOptions = {}) {
    const client = await openSocket(baseUrl, options);
    client.authenticate(token);
    await expect.poll(() => client.messages[0], POLLING).toEqual({ type: 'ready' });
    return client;
}
