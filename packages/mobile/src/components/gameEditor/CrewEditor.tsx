import { memo, type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import {
    type GameDetail,
    type LeagueTemplate,
    type OfficialCandidate,
    type Overlap,
    type SyncRole,
    useListLeagueTemplatesQuery,
} from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { formatMoney } from '../../utils/money';
import { Button, ListRow, RowCard, Section } from '../common';
import { OfficialPickerSheet } from '../picker/OfficialPickerSheet';
import { MAX_CREW_SIZE } from '../rates/crew';
import { AddSlotSheet } from './AddSlotSheet';
import { CrewSlotRow } from './CrewSlotRow';
import {
    createUnfilledSlot,
    findKeptAssignment,
    findTemplate,
    type FormSlot,
    type GameForm,
    getCrewUserIds,
    getSlotStatus,
} from './gameForm';

interface CrewEditorProps {
    form: GameForm;
    gameId: string;
    startsAt: string;
    /** Undefined for a new game. */
    storedGame: GameDetail | undefined;
    overlaps: Overlap[] | undefined;
}

const CrewList = memo(function CrewList(props: CrewEditorProps & { template: LeagueTemplate | undefined }): ReactElement {
    const { form, gameId, startsAt, storedGame, overlaps, template } = props;
    const { currency } = useOrganization();
    const activeRoles = useAppSelector(selectActiveRoles);
    const slots = useWatch({ control: form.control, name: 'slots' });
    const [isAddingSlot, setIsAddingSlot] = useState(false);
    const [pickedSlot, setPickedSlot] = useState<FormSlot | null>(null);

    function setSlots(newSlots: FormSlot[]): void {
        form.setValue('slots', newSlots, { shouldDirty: true });
    }

    function setOfficial(slot: FormSlot, official: OfficialCandidate | null): void {
        const newSlot = { ...slot, user_id: official?.user_id ?? null, display_name: official?.display_name ?? null };
        // Picking the official who declined the slot is the explicit "Ask again".
        const ask_again = getSlotStatus({ ...newSlot, ask_again: false }, storedGame) === 'declined';
        setSlots(slots.map((other) => (other.key === slot.key ? { ...newSlot, ask_again } : other)));
    }

    function addSlot(role: SyncRole): void {
        const slot = createUnfilledSlot(role);
        setSlots([...slots, slot]);
        setPickedSlot(slot);
    }

    function removeSlot(slot: FormSlot): void {
        setPickedSlot(null);
        setSlots(slots.filter(({ key }) => key !== slot.key));
    }

    function formatRate(roleId: string, snapshotCents?: number | null): string | null {
        const templateCents = template?.rates.find((rate) => rate.officiating_role_id === roleId)?.rate_cents;
        const baseCents = activeRoles.find((role) => role.id === roleId)?.base_rate_cents ?? null;
        const rateCents = snapshotCents ?? templateCents ?? baseCents;
        return rateCents === null ? null : formatMoney(rateCents, currency);
    }

    function renderSlot(slot: FormSlot): ReactElement {
        const assignment = findKeptAssignment(slot, storedGame);
        const status = getSlotStatus(slot, storedGame);
        return (
            <CrewSlotRow
                key={slot.key}
                slot={slot}
                status={status}
                rateText={formatRate(slot.officiating_role_id, status === 'accepted' ? assignment?.rate_cents_snapshot : null)}
                overlapMessage={overlaps?.find((overlap) => overlap.user_id === slot.user_id)?.message}
                onPress={assignment?.status === 'accepted' && assignment.paid_stub_id ? undefined : () => setPickedSlot(slot)}
            />
        );
    }

    return (
        <Section title="Crew">
            <RowCard>
                {slots.map(renderSlot)}
                {slots.length < MAX_CREW_SIZE && (
                    <ListRow
                        icon="plus"
                        title="Add slot"
                        color="primary"
                        hasChevron={false}
                        onPress={() => setIsAddingSlot(true)}
                    />
                )}
            </RowCard>
            {isAddingSlot && <AddSlotSheet formatRate={formatRate} onAdd={addSlot} onClose={() => setIsAddingSlot(false)} />}
            {pickedSlot && (
                <OfficialPickerSheet
                    allowsOverlap
                    game={{ ...form.getValues(), id: gameId, starts_at: startsAt }}
                    slot={pickedSlot}
                    crewUserIds={getCrewUserIds(slots, storedGame)}
                    onPick={(official) => setOfficial(pickedSlot, official)}
                    onClear={() => setOfficial(pickedSlot, null)}
                    footer={<Button variant="dangerText" label="Remove slot" onPress={() => removeSlot(pickedSlot)} />}
                    onClose={() => setPickedSlot(null)}
                />
            )}
        </Section>
    );
});

/** Watches the league for its rates, so that the memoized list renders only when the matching template changes. */
export function CrewEditor(props: CrewEditorProps): ReactElement {
    const { id: orgId } = useOrganization();
    const { data: templates } = useListLeagueTemplatesQuery({ orgId });
    const leagueEvent = useWatch({ control: props.form.control, name: 'league_event' });
    return <CrewList {...props} template={findTemplate(templates?.items, leagueEvent)} />;
}
