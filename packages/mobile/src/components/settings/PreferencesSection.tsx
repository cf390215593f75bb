import * as Linking from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSave } from '../../hooks/useSave';
import { type User, useUpdateMeMutation } from '../../state/api/endpoints.generated';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectIsPermissionRefused } from '../../state/notifications/notificationsSlice';
import { selectThemeChoice, type ThemeChoice, themeChosen } from '../../state/preferences/preferencesSlice';
import { selectOfficialOrganizations } from '../../state/session/memberSelectors';
import { layout } from '../../styles/layout';
import { ListRow, Notice, type Option, OptionSheet, RowCard, Section, SwitchRow } from '../common';
import { CalendarLinkRow } from './CalendarLinkRow';

const THEME_OPTIONS: Option<ThemeChoice>[] = [
    { value: 'system', label: 'Same as phone' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
];

function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
    const [updateMe] = useUpdateMeMutation();
    const { save, isSaving } = useSave();
    const [requestedValue, setRequestedValue] = useState(isEnabled);
    const shownValue = isSaving ? requestedValue : isEnabled;

    function changeNotifications(value: boolean): void {
        void save({
            request: () => {
                setRequestedValue(value);
                return updateMe({ updateMeRequest: { notifications_enabled: value } }).unwrap();
            },
        });
    }

    return (
        <SwitchRow
            icon={shownValue ? 'bell-outline' : 'bell-off-outline'}
            title="Notifications"
            subtitle={shownValue ? 'Games, changes and pay' : 'Codes, invites and pay stubs still come by e-mail'}
            value={shownValue}
            onChange={changeNotifications}
        />
    );
}

function ThemeRow(): ReactElement {
    const dispatch = useAppDispatch();
    const themeChoice = useAppSelector(selectThemeChoice);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="theme-light-dark"
                title="Theme"
                subtitle={THEME_OPTIONS.find(({ value }) => value === themeChoice)?.label}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <OptionSheet
                    title="Theme"
                    options={THEME_OPTIONS}
                    value={themeChoice}
                    onSelect={(choice) => dispatch(themeChosen(choice))}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

export function PreferencesSection({ user }: { user: User }): ReactElement {
    const isPermissionRefused = useAppSelector(selectIsPermissionRefused);
    const isOfficial = useAppSelector(selectOfficialOrganizations).length > 0;
    return (
        <Section title="Preferences">
            <View style={layout.stack}>
                {user.notifications_enabled && isPermissionRefused && (
                    <Notice
                        tone="warning"
                        icon="bell-off-outline"
                        message="This phone blocks notifications, so they come by e-mail."
                        action={{ label: 'Open settings', onPress: () => Linking.openSettings() }}
                    />
                )}
                <RowCard>
                    <NotificationsRow isEnabled={user.notifications_enabled} />
                    {(isOfficial || user.has_calendar_feed) && <CalendarLinkRow isOn={user.has_calendar_feed} />}
                    <ThemeRow />
                </RowCard>
            </View>
        </Section>
    );
}
