import { useRef } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import { useRecordId } from '../../hooks/useRecordId';
import {
    type PayStubDetail,
    useCreateStubMutation,
    useDeleteStubMutation,
    useIssueStubMutation,
    useUpdateStubMutation,
} from '../../state/api/endpoints.generated';
import type { StubContent } from './stubFormValues';

interface StubDraft {
    id: string;
    saveDraft: (content: StubContent) => Promise<PayStubDetail>;
    issueDraft: (content: StubContent) => Promise<PayStubDetail>;
    deleteDraft: () => Promise<unknown>;
    /** Call when the draft was deleted elsewhere, so that the next save creates it again. */
    resetVersion: () => void;
}

/** The requests of the stub editor. Tracks the stored version, so that each of them can be retried. */
export function useStubDraft(userId: string, initialDraft: PayStubDetail | null): StubDraft {
    const { id: orgId } = useOrganization();
    const newId = useRecordId();
    const id = initialDraft?.id ?? newId;
    // A ref, because a toast's Retry calls the functions of an earlier render.
    const versionRef = useRef(initialDraft?.version);
    const [createStub] = useCreateStubMutation();
    const [updateStub] = useUpdateStubMutation();
    const [issueStub] = useIssueStubMutation();
    const [deleteStub] = useDeleteStubMutation();

    async function createDraft(content: StubContent): Promise<number> {
        const { version } = await createStub({ createStubRequest: { id, org_id: orgId, user_id: userId, ...content } }).unwrap();
        return version;
    }

    // A retried create returns what its first attempt stored, so an update always follows. Equal content is a no-op.
    async function saveDraft(content: StubContent): Promise<PayStubDetail> {
        const version = versionRef.current ?? (await createDraft(content));
        const draft = await updateStub({ id, updateStubRequest: { version, ...content } }).unwrap();
        versionRef.current = draft.version;
        return draft;
    }

    async function issueDraft(content: StubContent): Promise<PayStubDetail> {
        const { version } = await saveDraft(content);
        return issueStub({ id, issueStubRequest: { version } }).unwrap();
    }

    function resetVersion(): void {
        versionRef.current = undefined;
    }

    return { id, saveDraft, issueDraft, deleteDraft: () => deleteStub({ id }).unwrap(), resetVersion };
}
