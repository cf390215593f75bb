import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { MAX_CONTENT_WIDTH, radius, spacing, useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { AppText, Icon, type IconName, Touchable } from '../common';

export interface TabDefinition {
    /** The name of the tab's route file. */
    name: string;
    label: string;
    icon: IconName;
    badgeCount?: number;
}

interface TabButtonProps {
    tab: TabDefinition;
    isSelected: boolean;
    onPress: () => void;
}

function TabButton({ tab: { label, icon, badgeCount = 0 }, isSelected, onPress }: TabButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const color = isSelected ? 'onPrimaryContainer' : 'secondaryText';
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} to answer` : label}
            onPress={onPress}
            style={styles.tab}
        >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.primaryContainer : colors.surface }]}>
                <Icon name={icon} size={24} color={color} />
                {badgeCount > 0 && (
                    <Badge
                        size={18}
                        maxFontSizeMultiplier={1}
                        style={[styles.badge, { backgroundColor: colors.accent, color: colors.onAccent }]}
                    >
                        {badgeCount > 99 ? '99+' : badgeCount}
                    </Badge>
                )}
            </View>
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color} allowFontScaling={false} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    );
}

function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
    const { colors } = useAppTheme();
    const selectedName = state.routes[state.index]?.name;
    return (
        <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider, paddingBottom: insets.bottom }]}>
            <View role="tablist" style={styles.tabs}>
                {tabs.map((tab) => (
                    <TabButton
                        key={tab.name}
                        tab={tab}
                        isSelected={tab.name === selectedName}
                        onPress={() => navigation.navigate(tab.name)}
                    />
                ))}
            </View>
        </View>
    );
}

export function RoleTabs({ tabs }: { tabs: TabDefinition[] }): ReactElement {
    return (
        <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} tabs={tabs} />}>
            {tabs.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: 1 },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    indicator: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    badge: { position: 'absolute', top: -3, left: 32, fontFamily: fontFamilies.semibold, fontSize: 11 },
    label: { fontSize: 11 },
});
