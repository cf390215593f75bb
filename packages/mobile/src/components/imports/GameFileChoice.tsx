import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import type { PickedFile } from '../../services/types';
import { shareCsvDownload } from '../../state/api/fileTransfer';
import { useAppDispatch } from '../../state/hooks';
import { Button, EmptyState, ListRow, Notice, RowCard, Screen, ScreenScroll, StackHeader } from '../common';
import { GAME_IMPORT_TITLE } from './importText';
import { useSpreadsheetPicker } from './useSpreadsheetPicker';

export function GameFileChoice({ onPick }: { onPick: (file: PickedFile) => void }): ReactElement {
    const dispatch = useAppDispatch();
    const { id: orgId } = useOrganization();
    const { pickFile, refusalMessage } = useSpreadsheetPicker(onPick);
    const { save, isSaving } = useSave();

    function shareExample(): Promise<void> {
        const download = shareCsvDownload('/game-imports/example', { org_id: orgId }, 'example-schedule.csv');
        return save({ request: () => dispatch(download), isReadOnly: true });
    }

    const footer = (
        <>
            {refusalMessage && <Notice tone="error" message={refusalMessage} />}
            <Button label="Choose a file" icon="folder-open-outline" onPress={pickFile} />
            <Button variant="text" label="Share an example file" loading={isSaving} onPress={shareExample} />
        </>
    );
    return (
        <Screen header={<StackHeader title={GAME_IMPORT_TITLE} isForm />} footer={footer}>
            <ScreenScroll>
                <EmptyState
                    icon="file-table-outline"
                    title="Bring in a whole season"
                    message="Choose your league’s schedule as a CSV or Excel (.xlsx) file, up to 10 MB."
                />
                <RowCard>
                    <ListRow
                        icon="table-column"
                        title="Any layout works"
                        subtitle="Each game needs only a date and a start time."
                    />
                    <ListRow icon="eye-outline" title="You check it first" subtitle="Nothing is saved until you confirm." />
                    <ListRow
                        icon="update"
                        title="Import again after changes"
                        subtitle="Moved games are updated and keep their crews."
                    />
                </RowCard>
            </ScreenScroll>
        </Screen>
    );
}
