import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AvailabilityBlock } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { CardSegment, ListRow, Notice } from '../common';
import { describeBlock, describeCoveredGames } from './blockText';
import { createCoveredGameAction } from './coveredGameAction';
import { RemoveBlockButton } from './RemoveBlockButton';

interface BlockRowProps {
    block: AvailabilityBlock;
    timezone: string;
    today: string;
    isFirst: boolean;
    isLast: boolean;
}

export const BlockRow = memo(function BlockRow({ block, timezone, today, isFirst, isLast }: BlockRowProps): ReactElement {
    const { title, subtitle } = describeBlock(block, timezone, today);
    const coveredText = describeCoveredGames(block.covered_games);
    return (
        <CardSegment isFirst={isFirst} isLast={isLast}>
            <ListRow
                icon={block.weekly ? 'repeat' : 'calendar-remove-outline'}
                title={title}
                subtitle={subtitle}
                trailing={<RemoveBlockButton key={block.id} blockId={block.id} description={`${title}, ${subtitle}`} />}
            />
            {coveredText && (
                <View style={styles.notice}>
                    <Notice tone="warning" message={coveredText} action={createCoveredGameAction(block.covered_games)} />
                </View>
            )}
        </CardSegment>
    );
});

const styles = StyleSheet.create({
    notice: { paddingBottom: spacing.md },
});
