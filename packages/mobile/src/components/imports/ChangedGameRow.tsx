import { memo, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { GameImportRow } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { AppText, CheckRow } from '../common';
import { type ChangeText, describeChange, formatGameDetails, formatGameTitle } from './importText';

interface ChangedGameRowProps {
    row: GameImportRow;
    timezone: string;
    isIncluded: boolean;
    onChange: (rowNumber: number, isIncluded: boolean) => void;
}

function ChangeLine({ label, oldText, newText }: ChangeText): ReactElement {
    return (
        <AppText variant="secondary" color="text">
            {label && `${label}: `}
            {oldText && <Text style={layout.struckText}>{oldText}</Text>}
            {oldText ? ` → ${newText}` : newText}
        </AppText>
    );
}

export const ChangedGameRow = memo(function ChangedGameRow({
    row,
    timezone,
    isIncluded,
    onChange,
}: ChangedGameRowProps): ReactElement {
    return (
        <CheckRow
            title={formatGameTitle(row)}
            subtitle={formatGameDetails(row, timezone)}
            value={isIncluded}
            onChange={(value) => onChange(row.row_number, value)}
        >
            {row.changes?.map((change) => (
                <ChangeLine key={change.field} {...describeChange(change, timezone)} />
            ))}
            {isIncluded && row.is_crew_asked_again && <AppText variant="secondary">Crew will be asked again</AppText>}
            {row.reopened_slots?.map((slot, index) => (
                <AppText key={index} variant="secondaryMedium" color="warning">
                    {`${slot.role_name} slot reopens. ${slot.reason}`}
                </AppText>
            ))}
        </CheckRow>
    );
});
