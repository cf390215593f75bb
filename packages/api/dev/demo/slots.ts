import { DANA, SAM } from './accounts.js';
import type { DemoSlot } from './types.js';

export const ACCEPTED: DemoSlot = { state: 'accepted' };
export const PENDING: DemoSlot = { state: 'pending' };
export const UNFILLED: DemoSlot = { state: 'unfilled' };
export const SUBSTITUTE: DemoSlot = { state: 'substitute' };
export const DANA_ACCEPTED: DemoSlot = { ...ACCEPTED, official: DANA };
export const DANA_PENDING: DemoSlot = { ...PENDING, official: DANA };
export const SAM_ACCEPTED: DemoSlot = { ...ACCEPTED, official: SAM };
export const SAM_PENDING: DemoSlot = { ...PENDING, official: SAM };

export function createDeclinedSlot(declineReason: string, official?: DemoSlot['official']): DemoSlot {
    return { state: 'declined', declineReason, official };
}
