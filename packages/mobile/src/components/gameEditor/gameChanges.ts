import { type FormSlot, type GameFormValues, TEXT_FIELD_NAMES } from './gameForm';

const DETAIL_NAMES = ['date', 'time', 'duration_min', ...TEXT_FIELD_NAMES] as const;

export type DetailName = (typeof DETAIL_NAMES)[number];

export function getChangedDetailNames(before: GameFormValues, after: GameFormValues): DetailName[] {
    return DETAIL_NAMES.filter((name) => String(before[name]).trim() !== String(after[name]).trim());
}

function isSameSlot(first: FormSlot, second: FormSlot | undefined): boolean {
    return (
        first.officiating_role_id === second?.officiating_role_id &&
        first.user_id === second.user_id &&
        first.ask_again === second.ask_again
    );
}

export function hasCrewChanges(before: GameFormValues, after: GameFormValues): boolean {
    return before.slots.length !== after.slots.length || before.slots.some((slot, index) => !isSameSlot(slot, after.slots[index]));
}

/** A slot that changed on both sides stays as stored, because its official has already been notified. */
function mergeSlots(baseSlots: FormSlot[], editedSlots: FormSlot[], storedSlots: FormSlot[]): FormSlot[] {
    const keptSlots = storedSlots.flatMap((storedSlot) => {
        const findSlot = (slots: FormSlot[]): FormSlot | undefined => slots.find(({ key }) => key === storedSlot.key);
        if (!isSameSlot(storedSlot, findSlot(baseSlots))) return storedSlot;
        return findSlot(editedSlots) ?? [];
    });
    // After a lost response, the stored crew already has the officials that the form added.
    const isStored = (slot: FormSlot): boolean => slot.user_id !== null && keptSlots.some((keptSlot) => isSameSlot(slot, keptSlot));
    return [...keptSlots, ...editedSlots.filter((slot) => slot.assignment_id === null && !isStored(slot))];
}

/** A three-way merge: applies the changes from `base` to `edited` to the newer values `stored`. */
export function mergeValues(base: GameFormValues, edited: GameFormValues, stored: GameFormValues): GameFormValues {
    return {
        ...stored,
        ...Object.fromEntries(getChangedDetailNames(base, edited).map((name) => [name, edited[name]])),
        slots: mergeSlots(base.slots, edited.slots, stored.slots),
        reconfirm: edited.reconfirm,
    };
}
