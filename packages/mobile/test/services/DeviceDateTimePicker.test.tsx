import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SheetHost } from '../../src/components/common/SheetHost';
import { DeviceDateTimePicker } from '../../src/services/device/DeviceDateTimePicker';
import { lightTheme } from '../../src/styles/theme';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock('expo-router/js-tabs', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'NativePicker',
    DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's own picker received. */
async function openPicker(mode: 'date' | 'time', value: string, onConfirm = jest.fn()) {
    render(
        <PaperProvider theme={lightTheme}>
            <SheetHost>
                <DeviceDateTimePicker title="Start" mode={mode} value={value} onConfirm={onConfirm} onCancel={jest.fn()} />
            </SheetHost>
        </PaperProvider>
    );
    if (Platform.OS === 'android') return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
    await screen.findByRole('button', { name: 'Done' });
    return screen.UNSAFE_getByType('NativePicker').props;
}

async function pickValue(mode: 'date' | 'time', value: string, pickedDate: Date) {
    const onConfirm = jest.fn();
    const nativeProps = await openPicker(mode, value, onConfirm);
    if (Platform.OS === 'android') {
        nativeProps.onValueChange({}, pickedDate);
    } else {
        fireEvent(screen.UNSAFE_getByType('NativePicker'), 'valueChange', {}, pickedDate);
        fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    }
    return onConfirm.mock.lastCall[0];
}

describe('DeviceDateTimePicker', () => {
    it('shows the wall-clock time in UTC, whatever the zone of the phone', async () => {
        expect(await openPicker('time', '02:30')).toMatchObject({ timeZoneName: 'UTC', value: new Date('2000-01-01T02:30:00Z') });
    });

    it('returns the picked time as wall-clock text', async () => {
        expect(await pickValue('time', '11:00', new Date('2000-01-01T20:15:00Z'))).toBe('20:15');
    });

    it('returns the picked date as wall-clock text', async () => {
        expect(await pickValue('date', '2027-12-30', new Date('2027-12-31T12:00:00Z'))).toBe('2027-12-31');
    });
});
