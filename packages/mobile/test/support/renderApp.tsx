import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { createRecordedPushService } from '../../dev/services/recordedPushService';
import { App } from '../../src/App';
import type { AppServices, DateTimePickerProps, StoredSession } from '../../src/services/types';
import { sessionEnded } from '../../src/state/session/sessionSlice';
import { restoreApp } from '../../src/state/session/sessionThunks';
import { createAppStore } from '../../src/state/store';
import { API_URL } from './league';
import { createMemoryTokenStore } from './testStore';

interface RenderOptions {
    /** Unset means signed out. */
    user?: { session: StoredSession };
    path?: string;
    services?: Partial<AppServices>;
}

/** Takes the picked value as typed text; see pickDateTime(). */
function TextDateTimePicker({ onConfirm }: DateTimePickerProps) {
    return <TextInput aria-label="Date and time picker" onChangeText={onConfirm} />;
}

function createTestServices(initialSession: StoredSession | null) {
    return {
        apiUrl: API_URL,
        tokenStore: createMemoryTokenStore(initialSession),
        pushService: createRecordedPushService(API_URL),
        crashReporter: { recordError: jest.fn(), recordApiFailure: jest.fn() },
        files: { sharePdf: jest.fn(), shareCsv: jest.fn(), pickSpreadsheet: jest.fn() },
        DateTimePicker: TextDateTimePicker,
    };
}

const runningStores = new Set<ReturnType<typeof createAppStore>>();

// Unmounting starts a 60-second timer per cached query. Ending the session afterwards clears them and discards late responses.
afterEach(async () => {
    cleanup();
    await act(async () => runningStores.forEach((store) => store.dispatch(sessionEnded())));
    runningStores.clear();
});

/** Renders the whole app, with its real routes, against the real server. */
export async function renderApp({ user, path = '/', services: overrides }: RenderOptions = {}) {
    const services = { ...createTestServices(user?.session ?? null), ...overrides };
    const store = createAppStore(services);
    runningStores.add(store);
    await store.dispatch(restoreApp());
    render(<App services={services} store={store} context={getMockContext('./app')} location={path} />);
    await act(async () => undefined);
    return { services, store };
}

/** Presses the topmost enabled control with this accessible name, once it is there. */
export async function pressControl(name: string | RegExp, role = 'button') {
    const controls = await screen.findAllByRole(role, { name, disabled: false });
    // The handler's promise is dropped: one that awaits a confirmation settles only after a later press.
    await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function typeText(label: string | RegExp, text: string) {
    const inputs = await screen.findAllByLabelText(label);
    await act(async () => fireEvent.changeText(inputs.at(-1), text));
}

/** Opens the date or time field whose name matches `label`, and picks `value` (YYYY-MM-DD or HH:mm). */
export async function pickDateTime(label: RegExp, value: string) {
    await pressControl(label);
    await typeText('Date and time picker', value);
}
