import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../state/hooks';
import {
    selectCurrentOrganization,
    selectCurrentRole,
    selectUser,
    type SyncedOrganization,
} from '../../state/session/memberSelectors';
import { layout } from '../../styles/layout';
import { AppText, ListRow, RowCard, ScreenScroll, Section } from '../common';
import { AccountSection } from './AccountSection';
import { OrganizationsSection } from './OrganizationsSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileCard } from './ProfileCard';

function AssignerSection({ organization }: { organization: SyncedOrganization }): ReactElement {
    return (
        <Section title={organization.name}>
            <RowCard>
                <ListRow
                    icon="cash-multiple"
                    title="Rates"
                    subtitle="Base rates and league templates"
                    onPress={() => router.push('/rates')}
                />
                <ListRow
                    icon="office-building-cog-outline"
                    title="Edit organization"
                    subtitle="Name, currency, time zone, reminders"
                    onPress={() => router.push('/organization/edit')}
                />
            </RowCard>
        </Section>
    );
}

export function SettingsContent(): ReactElement | null {
    const user = useAppSelector(selectUser);
    const role = useAppSelector(selectCurrentRole);
    const organization = useAppSelector(selectCurrentOrganization);
    // After sign-out, the screen renders once more before the navigator removes it.
    if (!user) return null;
    return (
        <ScreenScroll isRefreshable>
            <ProfileCard user={user} />
            {role === 'assigner' && organization && <AssignerSection organization={organization} />}
            <PreferencesSection user={user} />
            <OrganizationsSection />
            <AccountSection />
            <AppText variant="caption" style={layout.centeredText}>
                Whistlebook {Constants.expoConfig?.version}
            </AppText>
        </ScreenScroll>
    );
}
