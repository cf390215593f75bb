import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useDateParam } from '../../hooks/useDateParam';
import { useOrganization } from '../../hooks/useOrganization';
import { useGetGameQuery } from '../../state/api/endpoints.generated';
import { useAppSelector } from '../../state/hooks';
import { selectActiveRoles } from '../../state/rates/roleSelectors';
import { addToDate } from '../../utils/time';
import { QueryScreen } from '../common';
import { GameEditor } from './GameEditor';
import { createDuplicateValues, createEmptyValues, toFormValues } from './gameForm';

/** Takes the parameter `date` (YYYY-MM-DD, by default tomorrow), or `sourceId` for the game to duplicate. */
export function NewGameScreen(): ReactElement {
    const { date, sourceId } = useLocalSearchParams<{ date?: string; sourceId?: string }>();
    const { timezone } = useOrganization();
    const activeRoles = useAppSelector(selectActiveRoles);
    const validDate = useDateParam(timezone);
    const query = useGetGameQuery(sourceId ? { id: sourceId } : skipToken);

    if (!sourceId) return <GameEditor initialValues={createEmptyValues(date ? validDate : addToDate(validDate, 1, 'day'))} />;
    if (!query.data) return <QueryScreen isForm title="New game" query={query} />;
    return <GameEditor initialValues={createDuplicateValues(query.data, activeRoles, timezone)} />;
}

export function EditGameScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const { timezone } = useOrganization();
    const query = useGetGameQuery({ id });
    const game = query.currentData;
    if (!game) return <QueryScreen isForm title="Edit game" query={query} />;
    return <GameEditor key={id} initialValues={toFormValues(game, timezone)} latestGame={game} />;
}
