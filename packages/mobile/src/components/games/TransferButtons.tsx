import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { type Action, AppText, Icon, type IconName, Touchable } from '../common';
import { useGameExport } from './useGameExport';

function HeaderButton({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
    return (
        <Touchable aria-label={label} onPress={onPress} style={styles.button}>
            <Icon name={icon} color="onHeader" />
            <AppText variant="caption" color="onHeaderSecondary" allowFontScaling={false}>
                {label}
            </AppText>
        </Touchable>
    );
}

export function TransferButtons(): ReactElement {
    const { exportGames, isExporting } = useGameExport();
    return (
        <>
            <HeaderButton icon="tray-arrow-down" label="Import" onPress={() => router.push('/import-games')} />
            <HeaderButton icon={isExporting ? 'timer-sand' : 'tray-arrow-up'} label="Export" onPress={exportGames} />
        </>
    );
}

const styles = StyleSheet.create({
    button: {
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
