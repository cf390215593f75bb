import BottomSheet, {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    type BottomSheetBackgroundProps,
    BottomSheetHandle,
    type BottomSheetHandleProps,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { useSheetRegistration } from './SheetHost';

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const InSheetContext = createContext(false);

export interface SheetProps {
    title: string;
    subtitle?: string;
    onClose: () => void;
    /** Turn off for content with vertical gestures of its own, such as a picker wheel. */
    isContentDraggable?: boolean;
    children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <BottomSheetBackdrop
            {...props}
            style={[props.style, { backgroundColor: colors.backdrop }]}
            appearsOnIndex={0}
            disappearsOnIndex={-1}
            opacity={1}
            accessibilityLabel="Close"
        />
    );
}

// The default background and handle are announced as adjustable controls, ahead of the sheet's title.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
    return <View style={style} />;
}

function Handle(props: BottomSheetHandleProps): ReactElement {
    return (
        <View aria-hidden>
            <BottomSheetHandle {...props} />
        </View>
    );
}

/** Subscribes once, because the latest subscription is called first and must be that of the topmost sheet or dialog. */
function useHardwareBack(onBack: () => void): void {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, []);
}

export function SheetTitle({ title, subtitle }: Pick<SheetProps, 'title' | 'subtitle'>): ReactElement {
    return (
        <View>
            <AppText variant="heading" role="heading">
                {title}
            </AppText>
            {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
    );
}

interface SheetFrameProps extends Pick<SheetProps, 'onClose' | 'isContentDraggable' | 'children'> {
    /** Without snap points, the sheet takes the height of its content. */
    snapPoints?: string[];
}

function OpenSheet({ onClose, snapPoints, isContentDraggable = true, children }: SheetFrameProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isCovered = useSheetRegistration();
    useHardwareBack(onClose);
    // The keyboard of the screen beneath would cover the sheet.
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <Portal>
            <View style={StyleSheet.absoluteFill} aria-modal aria-hidden={isCovered} onAccessibilityEscape={onClose}>
                <BottomSheet
                    accessible={false}
                    enablePanDownToClose
                    enableContentPanningGesture={isContentDraggable}
                    enableDynamicSizing={!snapPoints}
                    snapPoints={snapPoints}
                    topInset={insets.top + spacing.lg}
                    keyboardBlurBehavior="restore"
                    onClose={onClose}
                    backdropComponent={Backdrop}
                    backgroundComponent={Background}
                    handleComponent={Handle}
                    backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
                    handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
                >
                    <InSheetContext value>{children}</InSheetContext>
                </BottomSheet>
            </View>
        </Portal>
    );
}

/** Sheets render above all screens, so one is hidden while another screen covers its own, as after a notification tap. */
export function SheetFrame(props: SheetFrameProps): ReactElement | null {
    return useIsFocused() ? <OpenSheet {...props} /> : null;
}

/**
 * A bottom sheet as tall as its content, open while it is mounted. Its children render in a portal, outside the
 * screen's own contexts, so a text input in it keeps its value in a form Controller or in its own component.
 */
export function Sheet({ title, subtitle, children, ...frameProps }: SheetProps): ReactElement {
    const insets = useSafeAreaInsets();
    return (
        <SheetFrame {...frameProps}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View style={[layout.column, layout.stack, { paddingBottom: spacing.lg + insets.bottom }]}>
                    <SheetTitle title={title} subtitle={subtitle} />
                    {children}
                </View>
            </BottomSheetScrollView>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    background: { pointerEvents: 'none', borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    handle: { width: 36 },
});
