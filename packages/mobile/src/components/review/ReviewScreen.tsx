import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectIsOffline } from '../../state/sync/syncSlice';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText, Button, EmptyState, Notice, Screen, ScreenList, StackHeader } from '../common';
import { ReviewRow } from './ReviewRow';
import { useReview } from './useReview';

export function ReviewScreen(): ReactElement {
    const isOffline = useAppSelector(selectIsOffline);
    const { items, answerableCount, checkedCount, outcomeMessage, setChecked, setAllChecked, acceptChecked, isSaving } =
        useReview();
    const areAllChecked = checkedCount === answerableCount;
    const hasGames = answerableCount > 0;

    const header = (
        <StackHeader title="Review">
            {hasGames && (
                <AppText variant="title" color="onHeader">
                    {`${formatCount(answerableCount, 'game')} to answer`}
                </AppText>
            )}
        </StackHeader>
    );
    const listHeader = (
        <>
            {outcomeMessage && <Notice tone="warning" message={outcomeMessage} />}
            {hasGames && (
                <View style={layout.row}>
                    <AppText variant="secondary" style={layout.fill}>
                        Games you leave unticked stay pending. Open one to decline it.
                    </AppText>
                    <Button
                        variant="text"
                        label={areAllChecked ? 'Untick all' : 'Tick all'}
                        onPress={() => setAllChecked(!areAllChecked)}
                    />
                </View>
            )}
        </>
    );
    const footer = hasGames && (
        <Button
            icon="check"
            label={checkedCount > 0 ? `Accept ${formatCount(checkedCount, 'game')}` : 'Accept'}
            disabled={isOffline || checkedCount === 0}
            loading={isSaving}
            onPress={acceptChecked}
        />
    );

    return (
        <Screen header={header} footer={footer}>
            <ScreenList
                items={items}
                header={listHeader}
                keyExtractor={({ entry }) => entry.assignment.id}
                renderItem={({ item, index }) => (
                    <ReviewRow {...item} isFirst={index === 0} isLast={index === items.length - 1} onChange={setChecked} />
                )}
                empty={
                    <EmptyState
                        icon="check-all"
                        title="All answered"
                        message="No game is waiting for your answer."
                        action={{ label: 'Go to Schedule', onPress: () => router.dismissTo('/schedule') }}
                    />
                }
            />
        </Screen>
    );
}
