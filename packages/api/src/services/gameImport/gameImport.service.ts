import type { AppContext } from '../../context.js';
import type { GameImportBody, GameImportOptions, GameImportResult } from '../../schemas/gameImport.schema.js';
import { splitIntoChunks } from '../../utils/collections.js';
import type { Member } from '../access.service.js';
import { findConflicts, reopenConflictingSlots } from '../games/conflicts.js';
import type { GamePlan } from '../games/gamePlan.js';
import { lockPlannedOfficials, savePlans } from '../games/savePlans.js';
import { createReadScope, type ScheduleScope } from '../games/scope.js';
import { saveLeagueTemplates } from '../leagueTemplates/saveTemplates.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { loadGameDefaults } from './gameDefaults.js';
import { createImportReport } from './importReport.js';
import type { RowPlan } from './rowPlans.js';
import { planSchedule } from './schedulePlan.js';
import { readSchedule, type Schedule } from './scheduleReader.js';

// Serializing a batch blocks the event loop. The overlap constraint is deferred, so batches may end anywhere.
const SAVE_BATCH_SIZE = 2000;

type ImportReport = Omit<GameImportResult, 'reading'>;

function getTickedPlans(rowPlans: RowPlan[]): GamePlan[] {
    return rowPlans.flatMap(({ plan, is_excluded }) => (plan && !is_excluded ? plan : []));
}

async function previewSchedule(scope: ScheduleScope, schedule: Schedule, options: GameImportOptions): Promise<ImportReport> {
    const defaults = await loadGameDefaults(scope, options);
    const rowPlans = await planSchedule(scope, schedule, defaults, options);
    return createImportReport(scope, rowPlans, await findConflicts(scope, getTickedPlans(rowPlans)), defaults);
}

/** Plans again under the organization's lock, so a repeated confirmation finds its games and changes nothing. */
async function saveSchedule(write: OrganizationWrite, schedule: Schedule, options: GameImportOptions): Promise<ImportReport> {
    const defaults = await loadGameDefaults(write, options);
    const rowPlans = await planSchedule(write, schedule, defaults, options);
    const plans = getTickedPlans(rowPlans);
    await lockPlannedOfficials(write, plans);
    const conflicts = await findConflicts(write, plans);

    await saveLeagueTemplates(write, options.league_templates ?? []);
    for (const batch of splitIntoChunks(reopenConflictingSlots(plans, conflicts), SAVE_BATCH_SIZE)) {
        await savePlans(write, batch);
    }
    return createImportReport(write, rowPlans, conflicts, defaults);
}

export async function importGames(context: AppContext, caller: Member, body: GameImportBody): Promise<GameImportResult> {
    const { file, dry_run, options = {} } = body;
    const schedule = await readSchedule(file, options, caller.organization.timezone);
    const report = dry_run
        ? await previewSchedule(createReadScope(context, caller), schedule, options)
        : await writeAsMember(context, caller, (write) => saveSchedule(write, schedule, options));
    return { ...report, reading: schedule.reading };
}
