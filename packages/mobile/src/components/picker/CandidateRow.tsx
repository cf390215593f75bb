import { memo, type ReactElement } from 'react';
import type { OfficialCandidate } from '../../state/api/endpoints.generated';
import { Avatar, ListRow, Tag } from '../common';
import { TAGS_BY_CONFLICT } from './candidateText';

interface CandidateRowProps {
    candidate: OfficialCandidate;
    description: string;
    /** Unset for an official who cannot be picked. */
    onPick: ((candidate: OfficialCandidate) => void) | undefined;
}

export const CandidateRow = memo(function CandidateRow({ candidate, description, onPick }: CandidateRowProps): ReactElement {
    const conflict = candidate.reason;
    return (
        <ListRow
            title={candidate.display_name}
            subtitle={description}
            leading={<Avatar name={candidate.display_name} />}
            trailing={conflict && <Tag {...TAGS_BY_CONFLICT[conflict.code]} />}
            onPress={onPick && (() => onPick(candidate))}
        />
    );
});
