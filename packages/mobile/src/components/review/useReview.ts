import { router, useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import {
    type AcceptAssignmentsResult,
    type RefusedAssignment,
    useAcceptAssignmentsMutation,
} from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { type DisplayedValues, getDisplayedValues, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { selectAnswerableEntries } from '../../state/schedule/scheduleSelectors';
import { formatCount } from '../../utils/text';

export interface ReviewItem {
    entry: ScheduleEntry;
    /** False for a refused game that has since been canceled or reassigned. */
    isAnswerable: boolean;
    isChecked: boolean;
    refusalMessage?: string;
}

interface Refusal extends RefusedAssignment {
    entry: ScheduleEntry;
}

interface Review {
    items: ReviewItem[];
    answerableCount: number;
    checkedCount: number;
    /** Set after the server refused some of the games. */
    outcomeMessage: string | null;
    setChecked: (entry: ScheduleEntry, isChecked: boolean) => void;
    setAllChecked: (isChecked: boolean) => void;
    acceptChecked: () => void;
    isSaving: boolean;
}

/** The checked assignments by id, each with the values that it showed when it was checked. */
function createSelection(entries: ScheduleEntry[]): Map<string, DisplayedValues> {
    return new Map(entries.map((entry) => [entry.assignment.id, getDisplayedValues(entry)]));
}

/** Refused games come first, so that their reasons are seen without scrolling. */
function createItems(entries: ScheduleEntry[], selection: Map<string, DisplayedValues>, refusals: Refusal[]): ReviewItem[] {
    const itemsById = new Map<string, ReviewItem>();
    const answerableIds = new Set(entries.map(({ assignment }) => assignment.id));
    for (const { id, code, entry, message } of refusals) {
        const wasAnsweredSince = code === 'game_changed' && !answerableIds.has(id);
        if (!wasAnsweredSince) itemsById.set(id, { entry, isAnswerable: false, isChecked: false, refusalMessage: message });
    }
    for (const entry of entries) {
        const { id } = entry.assignment;
        itemsById.set(id, { ...itemsById.get(id), entry, isAnswerable: true, isChecked: selection.has(id) });
    }
    return [...itemsById.values()];
}

export function useReview(): Review {
    const navigation = useNavigation();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [acceptAssignments] = useAcceptAssignmentsMutation();
    const entries = useAppSelector(selectAnswerableEntries);
    const [selection, setSelection] = useState(() => createSelection(entries));
    const [outcome, setOutcome] = useState<{ message: string; refusals: Refusal[] } | null>(null);
    const latestAcceptRef = useRef<(() => void) | null>(null);
    const checkedEntries = entries.filter(({ assignment }) => selection.has(assignment.id));

    const setChecked = useCallback((entry: ScheduleEntry, isChecked: boolean) => {
        setSelection((previous) => {
            const next = new Map(previous);
            if (isChecked) next.set(entry.assignment.id, getDisplayedValues(entry));
            else next.delete(entry.assignment.id);
            return next;
        });
    }, []);

    function showResult({ accepted_ids: acceptedIds, refused }: AcceptAssignmentsResult): void {
        const acceptedText = `${formatCount(acceptedIds.length, 'game')} accepted`;
        if (refused.length === 0) {
            showToast(acceptedText);
            if (navigation.isFocused()) router.dismissTo('/schedule');
            return;
        }
        const refusedById = new Map(refused.map((refusal) => [refusal.id, refusal]));
        const refusals = checkedEntries.flatMap((entry) => {
            const refusal = refusedById.get(entry.assignment.id);
            return refusal ? [{ ...refusal, entry }] : [];
        });
        const refusedText = `${formatCount(refused.length, 'game')} couldn’t be accepted.`;
        setSelection(new Map());
        setOutcome({ refusals, message: acceptedIds.length > 0 ? `${acceptedText}. ${refusedText}` : refusedText });
    }

    function acceptChecked(): void {
        if (checkedEntries.length === 0) return;
        const assignments = checkedEntries.map(({ assignment: { id } }) => ({ id, ...selection.get(id) }));
        void save({
            request: () => acceptAssignments({ acceptAssignmentsRequest: { assignments } }).unwrap(),
            onSuccess: showResult,
            onRetry: () => latestAcceptRef.current?.(),
        });
    }

    // Retry must send the games that are checked when it is pressed.
    useEffect(() => {
        latestAcceptRef.current = acceptChecked;
    });

    return {
        items: createItems(entries, selection, outcome?.refusals ?? []),
        answerableCount: entries.length,
        checkedCount: checkedEntries.length,
        outcomeMessage: outcome?.message ?? null,
        setChecked,
        setAllChecked: (isChecked) => setSelection(createSelection(isChecked ? entries : [])),
        acceptChecked,
        isSaving,
    };
}
