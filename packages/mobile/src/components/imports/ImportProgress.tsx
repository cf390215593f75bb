import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { radius, spacing } from '../../styles/theme';
import { EmptyState } from '../common';

const BAR_HEIGHT = 8;

interface ImportProgressProps {
    uploadFraction: number;
    /** The title once the upload is complete. */
    savingTitle: string;
}

export function ImportProgress({ uploadFraction, savingTitle }: ImportProgressProps): ReactElement {
    const isUploading = uploadFraction < 1;
    const title = isUploading ? `Uploading ${Math.round(uploadFraction * 100)}%` : savingTitle;
    return (
        <EmptyState
            icon={isUploading ? 'cloud-upload-outline' : 'database-arrow-down-outline'}
            title={title}
            message="Everything is saved together, or nothing is."
        >
            <View style={styles.track}>
                <ProgressBar aria-label={title} progress={uploadFraction} indeterminate={!isUploading} style={styles.bar} />
            </View>
        </EmptyState>
    );
}

const styles = StyleSheet.create({
    track: { width: '80%', height: BAR_HEIGHT, marginTop: spacing.sm },
    bar: { height: BAR_HEIGHT, borderRadius: radius.pill },
});
