import { skipToken } from '@reduxjs/toolkit/query';
import { router, useNavigation } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOrganization } from '../../hooks/useOrganization';
import { useRecordId } from '../../hooks/useRecordId';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import type { ApiFailure } from '../../services/apiFailure';
import { type GameDetail, usePreviewOverlapsQuery } from '../../state/api/endpoints.generated';
import { showFieldErrors } from '../../utils/forms';
import { navigateBack } from '../../utils/navigation';
import { Notice, Screen, ScreenScroll, StackHeader } from '../common';
import { ConflictSheet } from './ConflictSheet';
import { CrewEditor } from './CrewEditor';
import { DetailFields } from './DetailFields';
import { mergeValues } from './gameChanges';
import { type GameFormValues, getCrewUserIds, getStartInstant, TEXT_FIELD_NAMES, toFormValues } from './gameForm';
import { LeagueField } from './LeagueField';
import { ReconfirmNotice } from './ReconfirmNotice';
import { SaveBar } from './SaveBar';
import { TimeFields } from './TimeFields';
import { useStoreGame } from './useStoreGame';
import { VenueFields } from './VenueFields';

interface GameEditorProps {
    initialValues: GameFormValues;
    /** The game as the server has it now, or undefined for a new game. A refetch never changes the form. */
    latestGame?: GameDetail;
}

function getTitle(game: GameDetail | undefined): string {
    if (!game) return 'New game';
    return game.status === 'canceled' ? 'Reschedule game' : 'Edit game';
}

export function GameEditor({ initialValues, latestGame }: GameEditorProps): ReactElement {
    const { id: orgId, timezone } = useOrganization();
    const navigation = useNavigation();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const form = useForm({ defaultValues: initialValues });
    const allowLeaving = useLeaveGuard(form.formState.isDirty);
    const [baseGame, setBaseGame] = useState(latestGame);
    const [isReviewingConflict, setIsReviewingConflict] = useState(false);
    const newGameId = useRecordId();
    const gameId = latestGame?.id ?? newGameId;
    const storeGame = useStoreGame(gameId, baseGame);

    const [date, time, durationMin, slots] = useWatch({ control: form.control, name: ['date', 'time', 'duration_min', 'slots'] });
    const startsAt = getStartInstant({ date, time }, baseGame?.starts_at, timezone);
    const userIds = getCrewUserIds(slots, latestGame).join(',');
    const overlapQuery = usePreviewOverlapsQuery(userIds ? { orgId, gameId, startsAt, durationMin, userIds } : skipToken);
    const overlaps = overlapQuery.currentData?.overlaps;
    const hasConflict = baseGame && latestGame && latestGame.version > baseGame.version && !isSaving;

    function leaveEditor(savedGame: GameDetail): void {
        showToast('Game saved.');
        allowLeaving();
        // The user may have left during a slow save.
        if (!navigation.isFocused()) return;
        if (!baseGame) return router.replace(`/game/${savedGame.id}`);
        // Otherwise the saved version would show as a conflict during the closing animation.
        setBaseGame(savedGame);
        navigateBack();
    }

    function showRefusal(failure: ApiFailure): boolean {
        if (failure.code !== 'game_changed' || !baseGame) return showFieldErrors(failure, form.setError, [...TEXT_FIELD_NAMES]);
        setIsReviewingConflict(true);
        return true;
    }

    function submitForm(): void {
        void form.handleSubmit((values) =>
            save({ request: () => storeGame(values), onSuccess: leaveEditor, onRefusal: showRefusal, onRetry: submitForm })
        )();
    }

    function loadGame(game: GameDetail): void {
        form.reset(toFormValues(game, timezone));
        setBaseGame(game);
        setIsReviewingConflict(false);
    }

    function mergeEdits(previousGame: GameDetail, game: GameDetail): void {
        const mergedValues = mergeValues(toFormValues(previousGame, timezone), form.getValues(), toFormValues(game, timezone));
        loadGame(game);
        form.reset(mergedValues, { keepDefaultValues: true });
    }

    const footer = (
        <>
            {hasConflict && (
                <Notice
                    tone="warning"
                    message="This game has changed since you opened it."
                    action={{ label: 'Review', onPress: () => setIsReviewingConflict(true) }}
                />
            )}
            <SaveBar hasOfficials={userIds !== ''} overlapCount={overlaps?.length ?? 0} isSaving={isSaving} onSave={submitForm} />
        </>
    );
    return (
        <Screen header={<StackHeader isForm title={getTitle(baseGame)} />} footer={footer}>
            <ScreenScroll>
                {baseGame?.status === 'canceled' && (
                    <Notice tone="info" message="Pick the new date and time. Saving reopens this game and asks its crew again." />
                )}
                <LeagueField form={form} />
                <TimeFields form={form} startsAt={startsAt} />
                <VenueFields form={form} />
                {baseGame && latestGame && (
                    <ReconfirmNotice form={form} baseGame={baseGame} latestGame={latestGame} startsAt={startsAt} />
                )}
                <CrewEditor form={form} gameId={gameId} startsAt={startsAt} storedGame={latestGame} overlaps={overlaps} />
                <DetailFields form={form} />
            </ScreenScroll>
            {hasConflict && isReviewingConflict && (
                <ConflictSheet
                    baseGame={baseGame}
                    latestGame={latestGame}
                    editedValues={form.getValues()}
                    onMerge={() => mergeEdits(baseGame, latestGame)}
                    onDiscard={() => loadGame(latestGame)}
                    onClose={() => setIsReviewingConflict(false)}
                />
            )}
        </Screen>
    );
}
