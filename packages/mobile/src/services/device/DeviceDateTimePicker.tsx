import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components/common';
import { useAppTheme } from '../../styles/theme';
import { uses24HourClock } from '../../utils/timeFormat';
import type { DateTimePickerProps } from '../types';

// The pickers run in UTC, so that the phone's zone and its daylight saving cannot shift a wall-clock value.
const PICKER_TIME_ZONE = 'UTC';

function toPickerDate({ mode, value }: DateTimePickerProps): Date {
    return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toWallClockValue(mode: DateTimePickerProps['mode'], date: Date): string {
    return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

function AndroidPicker(props: DateTimePickerProps): null {
    const openDialog = useEffectEvent(() => {
        DateTimePickerAndroid.open({
            mode: props.mode,
            value: toPickerDate(props),
            timeZoneName: PICKER_TIME_ZONE,
            is24Hour: uses24HourClock(),
            onValueChange: (_event, date) => props.onConfirm(toWallClockValue(props.mode, date)),
            onDismiss: props.onCancel,
        });
    });
    useEffect(() => openDialog(), []);
    return null;
}

function IosPickerContent(props: DateTimePickerProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const [date, setDate] = useState(() => toPickerDate(props));
    return (
        <>
            <NativePicker
                mode={props.mode}
                display={props.mode === 'date' ? 'inline' : 'spinner'}
                value={date}
                timeZoneName={PICKER_TIME_ZONE}
                themeVariant={dark ? 'dark' : 'light'}
                accentColor={colors.primary}
                onValueChange={(_event, pickedDate) => setDate(pickedDate)}
                style={styles.picker}
            />
            <Button label="Done" onPress={() => props.onConfirm(toWallClockValue(props.mode, date))} />
        </>
    );
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
    if (Platform.OS === 'android') return <AndroidPicker {...props} />;
    return (
        <Sheet title={props.title} onClose={props.onCancel} isContentDraggable={false}>
            <IosPickerContent {...props} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
