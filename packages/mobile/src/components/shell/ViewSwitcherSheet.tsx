import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { type RoleView, viewChosen } from '../../state/preferences/preferencesSlice';
import {
    selectAssignerOrganizations,
    selectCurrentOrganization,
    selectCurrentRole,
    selectOfficialOrganizations,
    selectOpenInvites,
} from '../../state/session/memberSelectors';
import { playSelectionHaptic } from '../../utils/haptics';
import { Button, OptionRow, Section, Sheet } from '../common';
import { InviteRow } from '../onboarding/InviteRow';

export function ViewSwitcherSheet({ onClose }: { onClose: () => void }): ReactElement {
    const dispatch = useAppDispatch();
    const role = useAppSelector(selectCurrentRole);
    const currentOrganization = useAppSelector(selectCurrentOrganization);
    const officialOrganizations = useAppSelector(selectOfficialOrganizations);
    const assignerOrganizations = useAppSelector(selectAssignerOrganizations);
    const invites = useAppSelector(selectOpenInvites);

    function chooseView(view: RoleView): void {
        playSelectionHaptic();
        onClose();
        dispatch(viewChosen(view));
    }

    function openRoute(href: Href): void {
        onClose();
        router.push(href);
    }

    return (
        <Sheet title="Use Whistlebook as" onClose={onClose}>
            <View>
                {officialOrganizations.length > 0 && (
                    <OptionRow
                        label="Official"
                        description={officialOrganizations.map(({ name }) => name).join(', ')}
                        isSelected={role === 'official'}
                        onPress={() => chooseView({ role: 'official' })}
                    />
                )}
                {assignerOrganizations.map(({ id, name }) => (
                    <OptionRow
                        key={id}
                        label="Assigner"
                        description={name}
                        isSelected={role === 'assigner' && id === currentOrganization?.id}
                        onPress={() => chooseView({ role: 'assigner', orgId: id })}
                    />
                ))}
            </View>
            {invites.length > 0 && (
                <Section title="Invites">
                    {invites.map((invite) => (
                        <InviteRow key={invite.membership.id} invite={invite} onOpen={openRoute} />
                    ))}
                </Section>
            )}
            <Button variant="outlined" icon="plus" label="Create organization" onPress={() => openRoute('/organization/new')} />
        </Sheet>
    );
}
