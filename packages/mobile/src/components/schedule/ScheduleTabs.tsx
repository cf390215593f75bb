import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../../styles/theme';
import { AppText, Screen, Touchable } from '../common';
import { TabHeader } from '../shell/TabHeader';
import { OrganizationFilterPill } from './OrganizationFilterPill';

const TABS = [
    { name: 'index', label: 'List' },
    { name: 'calendar', label: 'Calendar' },
];

interface ScheduleHeaderProps {
    selectedName: string | undefined;
    onSelect: (name: string) => void;
}

function ScheduleHeader({ selectedName, onSelect }: ScheduleHeaderProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <TabHeader title="Schedule">
            <View style={styles.controls}>
                <View role="tablist" style={[styles.segments, { backgroundColor: colors.headerControl }]}>
                    {TABS.map(({ name, label }) => {
                        const isSelected = name === selectedName;
                        return (
                            <Touchable
                                key={name}
                                role="tab"
                                aria-selected={isSelected}
                                onPress={() => onSelect(name)}
                                style={styles.target}
                            >
                                <View style={[styles.segment, isSelected && { backgroundColor: colors.onHeader }]}>
                                    <AppText
                                        variant="secondaryStrong"
                                        color={isSelected ? 'header' : 'onHeader'}
                                        maxFontSizeMultiplier={1.2}
                                    >
                                        {label}
                                    </AppText>
                                </View>
                            </Touchable>
                        );
                    })}
                </View>
                <OrganizationFilterPill />
            </View>
        </TabHeader>
    );
}

/** List and Calendar share one header, whose segmented control is their tab bar. */
export function ScheduleTabs(): ReactElement {
    return (
        <Tabs
            screenOptions={{ headerShown: false }}
            tabBar={() => null}
            layout={({ state, navigation, children }) => (
                <Screen
                    header={
                        <ScheduleHeader
                            selectedName={state.routes[state.index]?.name}
                            onSelect={(name) => navigation.navigate(name)}
                        />
                    }
                >
                    {children}
                </Screen>
            )}
        >
            {TABS.map(({ name }) => (
                <Tabs.Screen key={name} name={name} />
            ))}
        </Tabs>
    );
}

const styles = StyleSheet.create({
    controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    segments: { flexDirection: 'row', flexGrow: 1, minWidth: 164, borderRadius: radius.control },
    target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
    segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control - 2 },
});
