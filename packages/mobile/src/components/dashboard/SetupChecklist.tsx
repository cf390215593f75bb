import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Dashboard } from '../../state/api/endpoints.generated';
import { Icon, ListRow, RowCard, Section } from '../common';

type Setup = Dashboard['setup'];

const STEPS: { key: keyof Setup; title: string; subtitle: string; href: Href }[] = [
    { key: 'has_rates', title: 'Set rates', subtitle: 'List your roles and what each pays.', href: '/rates' },
    { key: 'has_officials', title: 'Invite officials', subtitle: 'They get an e-mail and join for free.', href: '/invite-member' },
    { key: 'has_games', title: 'Add games', subtitle: 'Enter a game and pick its crew.', href: '/game/new' },
];

export function SetupChecklist({ setup }: { setup: Setup }): ReactElement | null {
    const doneCount = STEPS.filter(({ key }) => setup[key]).length;
    if (doneCount === STEPS.length) return null;
    return (
        <Section title={`Get started · ${doneCount} of ${STEPS.length} done`}>
            <RowCard>
                {STEPS.map(({ key, title, subtitle, href }) => (
                    <ListRow
                        key={key}
                        title={title}
                        subtitle={setup[key] ? 'Done' : subtitle}
                        leading={
                            <Icon
                                name={setup[key] ? 'check-circle' : 'circle-outline'}
                                size={28}
                                color={setup[key] ? 'acceptedMark' : 'outline'}
                            />
                        }
                        onPress={() => router.navigate(href)}
                    />
                ))}
            </RowCard>
        </Section>
    );
}
