import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import type { PushService, PushTarget, ReceivedPush } from '../../src/services/types';

function createEmitter<Value>() {
    const handlers = new Set<(value: Value) => void>();
    return {
        subscribe(handler: (value: Value) => void) {
            handlers.add(handler);
            return () => void handlers.delete(handler);
        },
        emit: (value: Value) => act(async () => handlers.forEach((handler) => handler(value))),
    };
}

/** A PushService whose permission and events the test controls. `launchTarget` is a tap that launched the app. */
export function createFakePushService(launchTarget?: PushTarget) {
    const [received, opened, tokenChanged] = [createEmitter<ReceivedPush>(), createEmitter<PushTarget>(), createEmitter<string>()];
    const device = { token: randomUUID(), isPermitted: true };
    const unreportedTargets = launchTarget ? [launchTarget] : [];
    const pushService: PushService = {
        platform: 'ios',
        register: async () => (device.isPermitted ? device.token : null),
        onReceive: received.subscribe,
        onTokenChange: tokenChanged.subscribe,
        onOpen(handler) {
            unreportedTargets.splice(0).forEach((target) => handler(target));
            return opened.subscribe(handler);
        },
    };
    return { pushService, device, receivePush: received.emit, tapNotification: opened.emit, changeToken: tokenChanged.emit };
}
