import { type TransportPolicy, trustNoProxy } from '../src/middleware/transport.js';

export const plainHttpPolicy: TransportPolicy = { isTrustedProxy: trustNoProxy, isAllowed: () => true };
