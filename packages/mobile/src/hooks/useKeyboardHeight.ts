import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android reports the keyboard only after it has moved.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** 0 while the keyboard is closed. The height includes the bottom inset on iOS, and excludes it on Android. */
export function useKeyboardHeight(): number {
    const [height, setHeight] = useState(0);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) => setHeight(endCoordinates.height)),
            Keyboard.addListener(HIDE_EVENT, () => setHeight(0)),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, []);

    return height;
}
