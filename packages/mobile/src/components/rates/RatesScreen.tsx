import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { type OfficiatingRole, useListLeagueTemplatesQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { spacing } from '../../styles/theme';
import { navigateBack } from '../../utils/navigation';
import { joinDetails } from '../../utils/text';
import { AppText, Button, CardSegment, ListRow, Screen, ScreenList, ScreenScroll, Section, StackHeader } from '../common';
import { RoleSheet } from './RoleSheet';
import { RoleTable } from './RoleTable';
import { TemplateRow } from './TemplateRow';
import type { RoleDraft } from './useRoleForm';

function FirstRateIntro(): ReactElement {
    return (
        <View style={styles.intro}>
            <AppText variant="title" role="heading">
                What does a game pay?
            </AppText>
            <AppText color="secondaryText">
                Add each role that your games need, with its base rate. You can change rates at any time.
            </AppText>
        </View>
    );
}

function TemplateList({ roles, roleTable }: { roles: OfficiatingRole[]; roleTable: ReactNode }): ReactElement {
    const { id: orgId, currency } = useOrganization();
    const query = useListLeagueTemplatesQuery({ orgId });
    const templates = query.data?.items;
    const templateCount = templates?.length ?? 0;
    const header = (
        <>
            {roleTable}
            <View style={styles.listStart}>
                <Section title="League templates">
                    <CardSegment isFirst isLast={templateCount === 0}>
                        <ListRow
                            icon="plus"
                            color="primary"
                            title="Add template"
                            subtitle={
                                templateCount === 0 ? 'Give a league or age group its own game length, crew and rates.' : null
                            }
                            hasChevron={false}
                            onPress={() => router.push('/template/new')}
                        />
                    </CardSegment>
                </Section>
            </View>
        </>
    );
    return (
        <ScreenList
            header={header}
            items={templates}
            query={query}
            keyExtractor={(template) => template.id}
            renderItem={({ item, index }) => (
                <TemplateRow template={item} roles={roles} currency={currency} isLast={index === templateCount - 1} />
            )}
        />
    );
}

export function RatesScreen(): ReactElement {
    const organization = useOrganization();
    const roles = useAppSelector(selectActiveRoles);
    const hasRoles = roles.length > 0;
    const [isFirstSetup] = useState(!hasRoles);
    const [editedRole, setEditedRole] = useState<RoleDraft | null>(null);

    const header = (
        <StackHeader title="Rates">
            <AppText variant="secondary" color="onHeaderSecondary">
                {joinDetails(organization.name, organization.currency)}
            </AppText>
        </StackHeader>
    );
    const footer = isFirstSetup && (
        <Button variant={hasRoles ? 'primary' : 'outlined'} label={hasRoles ? 'Continue' : 'Skip for now'} onPress={navigateBack} />
    );
    const roleTable = <RoleTable roles={roles} hasSuggestions={isFirstSetup || !hasRoles} onEdit={setEditedRole} />;
    return (
        <Screen header={header} footer={footer}>
            {hasRoles ? (
                <TemplateList roles={roles} roleTable={roleTable} />
            ) : (
                <ScreenScroll isRefreshable>
                    <FirstRateIntro />
                    {roleTable}
                </ScreenScroll>
            )}
            {editedRole && <RoleSheet role={editedRole} onClose={() => setEditedRole(null)} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    intro: { gap: spacing.xs, paddingTop: spacing.md, paddingHorizontal: spacing.xs },
    // Cancels the gap beneath the list's header, so that the list's rows continue this card.
    listStart: { marginBottom: -spacing.md },
});
