import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppDispatch } from '../state/hooks';
import { refreshData } from '../state/sync/syncThunks';
import { useAppTheme } from '../styles/theme';

export function useRefreshControl(): ReactElement<RefreshControlProps> {
    const dispatch = useAppDispatch();
    const { colors } = useAppTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh(): Promise<void> {
        setIsRefreshing(true);
        await dispatch(refreshData());
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.secondaryText}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
