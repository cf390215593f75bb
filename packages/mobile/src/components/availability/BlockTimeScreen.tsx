import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useCloseForm } from '../../hooks/useCloseForm';
import { useDateParam } from '../../hooks/useDateParam';
import { useNow } from '../../hooks/useNow';
import { useOfficialToday } from '../../hooks/useOfficialToday';
import { useSave } from '../../hooks/useSave';
import { useAppSelector } from '../../state/hooks';
import { selectOfficialTimezone } from '../../state/schedule/scheduleSelectors';
import { layout } from '../../styles/layout';
import { getZoneName, matchesDeviceOffset } from '../../utils/time';
import { Button, ChoiceChip, type IconName, Notice, Screen, ScreenScroll, StackHeader } from '../common';
import { BlockFields } from './BlockFields';
import { type BlockKind, type BlockValues, createBlockRequests, createInitialValues } from './blockForm';
import { describeCoveredGames } from './blockText';
import { createCoveredGameAction } from './coveredGameAction';
import { useCreateBlocks } from './useCreateBlocks';

const KINDS: { kind: BlockKind; label: string; icon: IconName }[] = [
    { kind: 'hours', label: 'Hours', icon: 'clock-outline' },
    { kind: 'days', label: 'Days', icon: 'calendar-range-outline' },
    { kind: 'weekly', label: 'Weekly', icon: 'repeat' },
];

export function BlockTimeScreen(): ReactElement {
    const now = useNow();
    const today = useOfficialToday();
    const timezone = useAppSelector(selectOfficialTimezone);
    const initialDate = useDateParam(timezone);
    const createBlocks = useCreateBlocks();
    const { save, isSaving } = useSave();
    const { control, handleSubmit, formState } = useForm<BlockValues>({ defaultValues: createInitialValues(initialDate) });
    const { field: kindField } = useController({ control, name: 'kind' });
    const closeForm = useCloseForm(Object.keys(formState.dirtyFields).some((name) => name !== 'kind'));

    function submitForm(): void {
        void handleSubmit((values) =>
            save({
                request: () => createBlocks(createBlockRequests(values, timezone)),
                onSuccess: (coveredGames) =>
                    closeForm(describeCoveredGames(coveredGames) ?? 'Time blocked', createCoveredGameAction(coveredGames)),
                onRetry: submitForm,
            })
        )();
    }

    const zoneText = matchesDeviceOffset(now, timezone) ? '' : ` Times are in ${getZoneName(now, timezone)}.`;
    return (
        <Screen
            header={<StackHeader isForm title="Block time" />}
            footer={<Button label="Save" loading={isSaving} onPress={submitForm} />}
        >
            <ScreenScroll>
                <View style={layout.wrappingRow}>
                    {KINDS.map(({ kind, label, icon }) => (
                        <ChoiceChip
                            key={kind}
                            label={label}
                            icon={icon}
                            selected={kind === kindField.value}
                            onPress={() => kindField.onChange(kind)}
                        />
                    ))}
                </View>
                <BlockFields control={control} today={today} />
                <Notice
                    icon="eye-outline"
                    message={`Assigners in all your organizations see that this time is blocked. Games you accepted stay accepted.${zoneText}`}
                />
            </ScreenScroll>
        </Screen>
    );
}
