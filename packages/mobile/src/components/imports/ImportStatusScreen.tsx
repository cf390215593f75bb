import type { ReactElement, ReactNode } from 'react';
import { type ApiFailure, isRetryable } from '../../services/apiFailure';
import { type Action, Button, EmptyState, ErrorState, LoadingState, Notice, Screen, ScreenScroll } from '../common';
import { ColumnMapping } from './ColumnMapping';
import { ImportHeader } from './ImportHeader';
import { ImportProgress } from './ImportProgress';
import type { ImportSession, TableOptions } from './useImportSession';

type StatusSession = Pick<
    ImportSession<TableOptions, unknown>,
    | 'options'
    | 'updateOptions'
    | 'preview'
    | 'failure'
    | 'isReading'
    | 'retryPreview'
    | 'restorePreview'
    | 'isSaving'
    | 'uploadFraction'
>;

interface ImportStatusScreenProps {
    title: string;
    sourceName: string;
    savingTitle: string;
    fieldLabels: Record<string, string>;
    session: StatusSession;
    /** Returns to the choice of a source. */
    restartAction: Action;
    /** Shown for an `import_ambiguous` failure. */
    questions?: ReactNode;
}

function FailureContent({
    failure,
    session,
    fieldLabels,
    questions,
}: ImportStatusScreenProps & { failure: ApiFailure }): ReactNode {
    const { headers, columns = {}, header_row_number = 1, missing_fields, fields } = failure.details ?? {};
    if (failure.code === 'import_ambiguous') return questions;
    if (headers) {
        return (
            <>
                <Notice tone="warning" message={failure.message} />
                <ColumnMapping
                    fieldLabels={fieldLabels}
                    reading={{ headers, columns, header_row_number }}
                    missingFields={missing_fields}
                    options={session.options}
                    onChange={session.updateOptions}
                />
            </>
        );
    }
    if (session.isReading) return <LoadingState />;
    if (isRetryable(failure)) return <ErrorState error={failure} onRetry={session.retryPreview} />;
    return <EmptyState icon="file-alert-outline" title="Can’t import this" message={fields?.[0]?.message ?? failure.message} />;
}

/** An import that has no preview to show: it is being read, was refused, needs an option, or is being saved. */
export function ImportStatusScreen(props: ImportStatusScreenProps): ReactElement {
    const { title, sourceName, savingTitle, session, restartAction } = props;
    const { failure, isSaving, isReading } = session;
    const footer = (
        <>
            {session.preview !== undefined && (
                <Button variant="tonal" label="Undo my last change" onPress={session.restorePreview} />
            )}
            <Button variant="outlined" {...restartAction} />
        </>
    );

    function renderContent(): ReactElement {
        if (isSaving) return <ImportProgress uploadFraction={session.uploadFraction} savingTitle={savingTitle} />;
        return failure ? <FailureContent {...props} failure={failure} /> : <LoadingState />;
    }

    return (
        <Screen
            header={<ImportHeader title={title} subtitle={isReading ? `Reading ${sourceName}…` : sourceName} />}
            footer={!isSaving && footer}
        >
            <ScreenScroll>{renderContent()}</ScreenScroll>
        </Screen>
    );
}
