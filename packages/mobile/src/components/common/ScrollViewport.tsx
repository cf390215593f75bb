import { createContext, type ReactElement, type ReactNode, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/theme';

type SetFocusedField = (field: View | null) => void;

/** A text field reports its view when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<SetFocusedField | null>(null);

interface ScrollViewportProps {
    /** Scrolls the content down by `distance` points. */
    onScrollBy: (distance: number) => void;
    style: StyleProp<ViewStyle>;
    children: ReactNode;
}

function measureBottom(view: View): Promise<number> {
    return new Promise((resolve) => view.measureInWindow((_x, y, _width, height) => resolve(y + height)));
}

/** Wraps a scroll view, which shrinks when the keyboard opens, and keeps the focused text field inside it. */
export function ScrollViewport({ onScrollBy, style, children }: ScrollViewportProps): ReactElement {
    const viewportRef = useRef<View>(null);
    const fieldRef = useRef<View>(null);

    async function scrollToFocusedField(): Promise<void> {
        if (!fieldRef.current || !viewportRef.current) return;
        const [fieldBottom, viewportBottom] = await Promise.all([
            measureBottom(fieldRef.current),
            measureBottom(viewportRef.current),
        ]);
        const hiddenHeight = fieldBottom + spacing.md - viewportBottom;
        if (hiddenHeight > 0) onScrollBy(hiddenHeight);
    }

    function setFocusedField(field: View | null): void {
        fieldRef.current = field;
        void scrollToFocusedField();
    }

    return (
        <View ref={viewportRef} onLayout={scrollToFocusedField} style={style}>
            <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
        </View>
    );
}
