import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../state/hooks';
import { type OwnMembership, selectOpenInvites } from '../../state/session/memberSelectors';
import { navigateBack } from '../../utils/navigation';
import { EmptyState, Screen, ScreenScroll, StackHeader } from '../common';
import { InviteView } from './InviteView';

export function InviteScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const openInvite = useAppSelector(selectOpenInvites).find(({ membership }) => membership.id === id);
    // An answered invite leaves the synced data before the screen has closed.
    const [answeredInvite, setAnsweredInvite] = useState<OwnMembership>();
    const invite = openInvite ?? answeredInvite;
    const header = <StackHeader title="Invite" />;

    if (invite) {
        return (
            <InviteView invite={invite} header={header} onAnswered={() => setAnsweredInvite(invite)} onDeclined={navigateBack} />
        );
    }
    return (
        <Screen header={header}>
            <ScreenScroll isRefreshable>
                <EmptyState
                    icon="email-remove-outline"
                    title="This invite is closed"
                    message="It was answered or withdrawn. Your assigner can send a new one."
                    action={{ label: 'Go back', onPress: navigateBack }}
                />
            </ScreenScroll>
        </Screen>
    );
}
