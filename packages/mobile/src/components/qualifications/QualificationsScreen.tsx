import { type ReactElement, useState } from 'react';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useUpdateMembershipsMutation } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { AppText, Button, ButtonRow, Notice, Screen, ScreenScroll, StackHeader } from '../common';
import { OfficialChecklist } from './OfficialChecklist';
import { type Qualifications, QualificationsCard } from './QualificationsCard';

const MAX_SELECTED_COUNT = 1000;

function StepHeader({ description }: { description: string }): ReactElement {
    return (
        <StackHeader isForm title="Set qualifications">
            <AppText variant="secondary" color="onHeaderSecondary">
                {description}
            </AppText>
        </StackHeader>
    );
}

function SelectionFooter({ selectedCount, onContinue }: { selectedCount: number; onContinue: () => void }): ReactElement {
    const isOverLimit = selectedCount > MAX_SELECTED_COUNT;
    return (
        <>
            {isOverLimit && (
                <Notice tone="error" message={`Select at most ${formatCount(MAX_SELECTED_COUNT, 'official')} at a time.`} />
            )}
            <Button
                label={selectedCount === 0 ? 'Continue' : `Continue with ${formatCount(selectedCount, 'official')}`}
                disabled={selectedCount === 0 || isOverLimit}
                onPress={onContinue}
            />
        </>
    );
}

/** Sets the same qualifications on many officials: first the selection, then the values. */
export function QualificationsScreen(): ReactElement {
    const organization = useOrganization();
    const { save, isSaving } = useSave();
    const [updateMemberships] = useUpdateMembershipsMutation();
    const [selectedIds, setSelectedIds] = useState<string[]>([]);
    const [isSelecting, setIsSelecting] = useState(true);
    const [changes, setChanges] = useState<Qualifications>({});
    const closeForm = useCloseForm(selectedIds.length > 0);
    const selectionText = formatCount(selectedIds.length, 'official');

    // Retry must send the selection and values that the screen shows when it is pressed.
    const requestRef = useLatestRef({ org_id: organization.id, membership_ids: selectedIds, ...changes });

    function saveChanges(): Promise<void> {
        return save({
            request: () => updateMemberships({ updateMembershipsRequest: requestRef.current }).unwrap(),
            onSuccess: () =>
                closeForm(`Qualifications saved for ${formatCount(requestRef.current.membership_ids.length, 'official')}.`),
        });
    }

    if (isSelecting) {
        return (
            <Screen
                header={<StepHeader description="Step 1 of 2 · Select officials" />}
                footer={<SelectionFooter selectedCount={selectedIds.length} onContinue={() => setIsSelecting(false)} />}
            >
                <OfficialChecklist selectedIds={selectedIds} onChange={setSelectedIds} />
            </Screen>
        );
    }

    const footer = (
        <ButtonRow>
            <Button variant="outlined" label="Back" onPress={() => setIsSelecting(true)} />
            <Button label="Save" disabled={Object.keys(changes).length === 0} loading={isSaving} onPress={saveChanges} />
        </ButtonRow>
    );
    return (
        <Screen header={<StepHeader description={`Step 2 of 2 · What ${selectionText} may work`} />} footer={footer}>
            <ScreenScroll>
                <QualificationsCard value={changes} onChange={(change) => setChanges({ ...changes, ...change })} />
                <Notice message="What you set here replaces what each official has now. Games already assigned stay as they are." />
            </ScreenScroll>
        </Screen>
    );
}
