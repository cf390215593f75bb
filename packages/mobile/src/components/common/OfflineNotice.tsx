import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectIsOffline, selectLastSyncedAt } from '../../state/sync/syncSlice';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatDeviceTime } from '../../utils/timeFormat';
import { Notice } from './Notice';

export function OfflineNotice(): ReactElement | null {
    const isOffline = useAppSelector(selectIsOffline);
    const lastSyncedAt = useAppSelector(selectLastSyncedAt);
    if (!isOffline || lastSyncedAt === null) return null;
    return (
        <View style={[layout.column, styles.container]}>
            <Notice icon="cloud-off-outline" message={`Offline — last updated ${formatDeviceTime(lastSyncedAt)}`} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { paddingTop: spacing.md },
});
