import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatCount } from '../../utils/text';
import { AppText, Button } from '../common';

interface SaveBarProps {
    hasOfficials: boolean;
    overlapCount: number;
    isSaving: boolean;
    onSave: () => void;
}

export function SaveBar({ hasOfficials, overlapCount, isSaving, onSave }: SaveBarProps): ReactElement {
    return (
        <View style={layout.spreadRow}>
            {overlapCount > 0 && <AppText variant="secondary">{`Fix ${formatCount(overlapCount, 'overlap')} to save`}</AppText>}
            <View style={styles.button}>
                <Button
                    label={hasOfficials ? 'Save and notify' : 'Save game'}
                    disabled={overlapCount > 0}
                    loading={isSaving}
                    onPress={onSave}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
});
