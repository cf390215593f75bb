import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectOpenInvites, selectUser } from '../../state/session/memberSelectors';
import { layout } from '../../styles/layout';
import { AppText, Button, EmptyState, IconButton, Screen, ScreenScroll } from '../common';
import { BrandHeader } from '../shell/BrandHeader';
import { InviteView } from './InviteView';

function WelcomeHeader(): ReactElement {
    const settingsButton = (
        <View style={styles.settingsButton}>
            <IconButton icon="cog-outline" label="Settings" color="onHeader" onPress={() => router.push('/account')} />
        </View>
    );
    return <BrandHeader trailing={settingsButton} />;
}

/** The home of a user without a membership: their first open invite, or how to get one. */
export function WelcomeScreen(): ReactElement {
    const email = useAppSelector(selectUser)?.email;
    const [invite] = useAppSelector(selectOpenInvites);
    if (invite) return <InviteView key={invite.membership.id} invite={invite} header={<WelcomeHeader />} />;

    const message = (
        <>
            There is no invite for{' '}
            <AppText variant="bodyStrong" color="secondaryText">
                {email}
            </AppText>{' '}
            yet. It will show up here as soon as your assigner sends one.
        </>
    );
    const footer = (
        <>
            <AppText variant="secondary" style={layout.centeredText}>
                Do you assign games yourself?
            </AppText>
            <Button variant="outlined" label="Create organization" onPress={() => router.push('/organization/new')} />
        </>
    );
    return (
        <Screen header={<WelcomeHeader />} footer={footer}>
            <ScreenScroll isRefreshable>
                <EmptyState icon="email-fast-outline" title="Ask your league for access" message={message} />
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({
    settingsButton: { marginRight: -10 },
});
