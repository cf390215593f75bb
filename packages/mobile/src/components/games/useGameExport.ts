import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { shareCsvDownload } from '../../state/api/fileTransfer';
import { useAppDispatch } from '../../state/hooks';
import { getLocalDate } from '../../utils/time';

interface GameExporter {
    exportGames: () => Promise<void>;
    isExporting: boolean;
}

/** Shares the organization's games and crews as a CSV file. */
export function useGameExport(): GameExporter {
    const dispatch = useAppDispatch();
    const { id: orgId, timezone } = useOrganization();
    const { save, isSaving } = useSave();

    function exportGames(): Promise<void> {
        const fileName = `games-${getLocalDate(Date.now(), timezone)}.csv`;
        return save({ request: () => dispatch(shareCsvDownload('/games/export', { org_id: orgId }, fileName)), isReadOnly: true });
    }

    return { exportGames, isExporting: isSaving };
}
