import { mergeValues } from '../../src/components/gameEditor/gameChanges';
import { createEmptyValues, createUnfilledSlot } from '../../src/components/gameEditor/gameForm';

const REFEREE = { id: 'referee', name: 'Referee' };

function createStoredSlot(id: string, userId: string | null) {
    return { ...createUnfilledSlot(REFEREE), key: id, assignment_id: id, user_id: userId };
}

function createValues(values) {
    return { ...createEmptyValues('2027-04-17'), ...values };
}

function mergeSlots(baseSlots, editedSlots, storedSlots) {
    const [base, edited, stored] = [baseSlots, editedSlots, storedSlots].map((slots) => createValues({ slots }));
    return mergeValues(base, edited, stored).slots;
}

describe('mergeValues', () => {
    const [first, second] = [createStoredSlot('first', null), createStoredSlot('second', null)];

    it('keeps the edited value of a detail that both sides changed', () => {
        const merged = mergeValues(createValues({}), createValues({ time: '11:00' }), createValues({ time: '12:00' }));
        expect(merged.time).toBe('11:00');
    });

    it('keeps the changes of both sides to different slots', () => {
        const [edited, stored] = [createStoredSlot('first', 'dana'), createStoredSlot('second', 'marcus')];
        expect(mergeSlots([first, second], [edited, second], [first, stored])).toEqual([edited, stored]);
    });

    it('keeps the stored official of a slot that both sides changed', () => {
        const stored = createStoredSlot('first', 'marcus');
        expect(mergeSlots([first], [createStoredSlot('first', 'dana')], [stored])).toEqual([stored]);
    });

    it('drops the slots that either side removed', () => {
        expect(mergeSlots([first, second], [first], [second])).toEqual([]);
    });

    it('keeps one slot for an official whom both sides added', () => {
        const stored = createStoredSlot('first', 'dana');
        expect(mergeSlots([], [{ ...createUnfilledSlot(REFEREE), user_id: 'dana' }], [stored])).toEqual([stored]);
    });

    it('keeps the slots that either side added', () => {
        const added = createUnfilledSlot(REFEREE);
        expect(mergeSlots([], [added], [first])).toEqual([first, added]);
    });
});
