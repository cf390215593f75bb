import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLocalDate, parseDate } from '../../utils/time';
import { formatLongDate } from '../../utils/timeFormat';
import { AppText, Button, ButtonRow, ListRow, Sheet } from '../common';
import type { DayBlock } from './blockRanges';
import { formatBlockHours } from './blockText';
import { RemoveBlockButton } from './RemoveBlockButton';

interface DaySheetProps {
    date: string;
    timezone: string;
    blocks: DayBlock[];
    onBlockDay: () => void;
    onUnblockDay: () => void;
    onClose: () => void;
}

function DayBlockRow({ block: { occurrence, isAllDay }, timezone }: { block: DayBlock; timezone: string }): ReactElement {
    const hours = isAllDay ? 'All day' : formatBlockHours(occurrence, timezone);
    if (!occurrence.is_weekly) return <ListRow icon="calendar-remove-outline" title={hours} subtitle="Doesn’t repeat" />;

    const repeatText = `Every ${parseDate(getLocalDate(occurrence.starts_at, timezone)).format('dddd')}`;
    const removeButton = <RemoveBlockButton blockId={occurrence.block_id} description={`${repeatText}, ${hours}`} />;
    return <ListRow icon="repeat" title={hours} subtitle={repeatText} trailing={removeButton} />;
}

/** The choices for a day that a tap cannot simply toggle, because it has blocked hours or a weekly time. */
export function DaySheet({ date, timezone, blocks, onBlockDay, onUnblockDay, onClose }: DaySheetProps): ReactElement {
    const isBlockedAllDay = blocks.some(({ isAllDay }) => isAllDay);
    const hasOneTimeBlock = blocks.some(({ occurrence }) => !occurrence.is_weekly);
    const hasWeeklyBlock = blocks.some(({ occurrence }) => occurrence.is_weekly);

    function closeAndRun(action: () => void): void {
        onClose();
        action();
    }

    const openForm = (): void => router.push({ pathname: '/block-time', params: { date } });
    return (
        <Sheet title={formatLongDate(date)} subtitle="Blocked on this day" onClose={onClose}>
            <View>
                {blocks.map((block) => (
                    <DayBlockRow key={block.occurrence.block_id} block={block} timezone={timezone} />
                ))}
                {blocks.length === 0 && <AppText color="secondaryText">Nothing. You’re free all day.</AppText>}
            </View>
            {hasOneTimeBlock && (
                <Button
                    variant="tonal"
                    label={hasWeeklyBlock ? 'Keep only the weekly time' : 'Unblock this day'}
                    onPress={() => closeAndRun(onUnblockDay)}
                />
            )}
            {!isBlockedAllDay && (
                <ButtonRow>
                    <Button variant="outlined" label="Add hours" onPress={() => closeAndRun(openForm)} />
                    <Button label="Block all day" onPress={() => closeAndRun(onBlockDay)} />
                </ButtonRow>
            )}
        </Sheet>
    );
}
