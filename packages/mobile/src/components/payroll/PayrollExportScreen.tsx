import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { shareCsvDownload } from '../../state/api/fileTransfer';
import { useAppDispatch } from '../../state/hooks';
import type { AppThunk } from '../../state/store';
import { layout } from '../../styles/layout';
import { getLocalDate, parseDate } from '../../utils/time';
import { AppText, Button, Card, type Option, Screen, ScreenScroll, SelectField, StackHeader } from '../common';
import { type Period, PeriodFields } from '../pay/PeriodFields';

interface ExportCardProps {
    title: string;
    description: string;
    buttonLabel: string;
    download: AppThunk<Promise<void>>;
    children: ReactNode;
}

function ExportCard({ title, description, buttonLabel, download, children }: ExportCardProps): ReactElement {
    const dispatch = useAppDispatch();
    const { save, isSaving } = useSave();
    return (
        <Card style={layout.stack}>
            <View>
                <AppText variant="heading" role="heading">
                    {title}
                </AppText>
                <AppText variant="secondary">{description}</AppText>
            </View>
            {children}
            <Button
                icon="share-variant"
                label={buttonLabel}
                loading={isSaving}
                onPress={() => save({ isReadOnly: true, request: () => dispatch(download) })}
            />
        </Card>
    );
}

/** Newest first. */
function createYearOptions(firstYear: number, lastYear: number): Option<number>[] {
    const years = Array.from({ length: Math.max(lastYear - firstYear, 0) + 1 }, (_, index) => lastYear - index);
    return years.map((year) => ({ value: year, label: String(year) }));
}

export function PayrollExportScreen(): ReactElement {
    const { id: orgId, timezone, created_at } = useOrganization();
    const today = useToday(timezone);
    const currentYear = parseDate(today).year();
    const firstYear = parseDate(getLocalDate(created_at, timezone)).year();
    const [period, setPeriod] = useState<Period>({ period_start: `${currentYear}-01-01`, period_end: today });
    const [year, setYear] = useState(currentYear);
    const { period_start: start_date, period_end: end_date } = period;

    return (
        <Screen header={<StackHeader title="Export for your treasurer" />}>
            <ScreenScroll>
                <ExportCard
                    title="Pay stubs"
                    description="One row for each stub issued on these days, with gross, deductions and net."
                    buttonLabel="Share stubs CSV"
                    download={shareCsvDownload(
                        '/payroll/export',
                        { org_id: orgId, start_date, end_date },
                        `pay-stubs-${start_date}-to-${end_date}.csv`
                    )}
                >
                    <PeriodFields period={period} onChange={setPeriod} />
                </ExportCard>
                <ExportCard
                    title="Yearly totals"
                    description="One row for each official with what they were paid that year, for tax forms."
                    buttonLabel="Share totals CSV"
                    download={shareCsvDownload('/payroll/totals/export', { org_id: orgId, year }, `pay-totals-${year}.csv`)}
                >
                    <SelectField label="Year" options={createYearOptions(firstYear, currentYear)} value={year} onChange={setYear} />
                </ExportCard>
                <AppText variant="secondary" style={layout.centeredText}>
                    CSV files open in Excel, Numbers and Google Sheets.
                </AppText>
            </ScreenScroll>
        </Screen>
    );
}
