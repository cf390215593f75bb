import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentRole, selectOpenInvites } from '../../state/session/memberSelectors';
import { MEMBER_ROLE_LABELS } from '../../utils/memberText';
import { AppText, Header, HeaderPill } from '../common';
import { ViewSwitcherSheet } from './ViewSwitcherSheet';

interface TabHeaderProps {
    title: string;
    /** Icon buttons before the role pill. */
    actions?: ReactNode;
    children?: ReactNode;
}

/** The header of a tab, with the pill that switches role and organization. */
export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
    const roleLabel = MEMBER_ROLE_LABELS[useAppSelector(selectCurrentRole) ?? 'official'];
    const hasInvites = useAppSelector((state) => selectOpenInvites(state).length > 0);
    const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
    const bar = (
        <>
            <AppText variant="title" color="onHeader" role="heading" style={styles.title}>
                {title}
            </AppText>
            {actions}
            <HeaderPill
                label={roleLabel}
                accessibilityLabel={`${roleLabel}. Switch role or organization${hasInvites ? '. You have an invite' : ''}`}
                hasDot={hasInvites}
                onPress={() => setIsSwitcherOpen(true)}
            />
            {isSwitcherOpen && <ViewSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
        </>
    );
    return <Header bar={bar}>{children}</Header>;
}

const styles = StyleSheet.create({
    title: { flexGrow: 1 },
});
