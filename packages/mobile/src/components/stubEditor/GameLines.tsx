import { type ReactElement, useState } from 'react';
import type { PayLineContent } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { Button, IconButton, ListRow, ListSheet, RowCard, Section } from '../common';
import { Amount } from '../pay/AmountRow';
import { formatLineGame } from '../stubs/stubText';

// Further lines are in a sheet, so that the fee and deduction fields need little scrolling.
const MAX_INLINE_COUNT = 4;

interface GameLinesProps {
    lines: PayLineContent[];
    currency: string;
    onLeaveOff: (line: PayLineContent) => void;
}

export function GameLines({ lines, currency, onLeaveOff }: GameLinesProps): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const closeSheet = (): void => setIsSheetOpen(false);
    const isTruncated = lines.length > MAX_INLINE_COUNT;
    const inlineLines = isTruncated ? lines.slice(0, MAX_INLINE_COUNT - 1) : lines;

    function renderLine(line: PayLineContent): ReactElement {
        const removeButton = (
            <IconButton
                icon="close"
                label={`Leave off ${joinDetails(line.label, formatLineGame(line))}`}
                onPress={() => onLeaveOff(line)}
            />
        );
        return (
            <ListRow
                key={line.assignment_id}
                title={line.label}
                subtitle={formatLineGame(line)}
                trailing={
                    <>
                        <Amount cents={line.amount_cents} currency={currency} />
                        {removeButton}
                    </>
                }
            />
        );
    }

    return (
        <Section title="Games">
            <RowCard>
                {lines.length === 0 && <ListRow title="No games on this stub" subtitle="Change the period, or add a fee below." />}
                {inlineLines.map(renderLine)}
                {isTruncated && (
                    <ListRow title={`Show all ${formatCount(lines.length, 'game')}`} onPress={() => setIsSheetOpen(true)} />
                )}
            </RowCard>
            {isSheetOpen && (
                <ListSheet
                    title="Games on this stub"
                    subtitle="A game you leave off stays unpaid."
                    items={lines}
                    keyExtractor={(line) => String(line.assignment_id)}
                    renderItem={({ item }) => renderLine(item)}
                    footer={<Button label="Done" onPress={closeSheet} />}
                    onClose={closeSheet}
                />
            )}
        </Section>
    );
}
