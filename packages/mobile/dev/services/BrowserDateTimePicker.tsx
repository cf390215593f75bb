import { type ReactElement, useRef } from 'react';
import { Button, Sheet } from '../../src/components/common';
import type { DateTimePickerProps } from '../../src/services/types';
import { useAppTheme } from '../../src/styles/theme';
import { fontFamilies } from '../../src/styles/typography';

export function BrowserDateTimePicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const inputRef = useRef<HTMLInputElement>(null);
    const style = {
        padding: 14,
        border: `1px solid ${colors.outline}`,
        borderRadius: 10,
        font: `17px ${fontFamilies.regular}`,
        color: colors.text,
        background: colors.surface,
        colorScheme: dark ? 'dark' : 'light',
    };
    return (
        <Sheet title={title} onClose={onCancel}>
            <input ref={inputRef} aria-label={`Pick ${mode}`} type={mode} defaultValue={value} style={style} />
            <Button label="Done" onPress={() => onConfirm(inputRef.current?.value || value)} />
        </Sheet>
    );
}
