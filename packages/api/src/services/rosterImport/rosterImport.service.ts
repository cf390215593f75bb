import type { AppContext } from '../../context.js';
import { emailSchema } from '../../schemas/common.schema.js';
import type { RosterFileBody, RosterImportResult, RosterImportRow, RosterTextBody } from '../../schemas/rosterImport.schema.js';
import { optionalNameSchema } from '../../schemas/user.schema.js';
import { indexBy } from '../../utils/collections.js';
import { mapInChunks } from '../../utils/eventLoop.js';
import type { Member } from '../access.service.js';
import { getRemainingInviteCount } from '../members/inviteQuota.js';
import { inviteMembers, type InviteOutcome, planInvites } from '../members/invites.js';
import { getExcerpt, normalizeKeyword } from '../tables/cellText.js';
import { countOutcomes, EXCLUDED_OUTCOME } from '../tables/outcomes.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { readPastedEntries, readRosterFile, type RosterEntry } from './rosterEntries.js';

const SKIP_REASON_BY_OUTCOME: Partial<Record<InviteOutcome, string>> = {
    already_member: 'Already an official here',
    already_invited: 'Already invited',
};

function validateEntry(entry: RosterEntry): RosterImportRow {
    const email = emailSchema.safeParse(entry.email);
    const name = optionalNameSchema.safeParse(entry.name.replace(/\s+/g, ' '));
    if (email.success && name.success)
        return { row_number: entry.rowNumber, outcome: 'created', email: email.data, name: name.data };

    const row = { row_number: entry.rowNumber, email: getExcerpt(entry.email), name: getExcerpt(entry.name) || null };
    if (!entry.email) return { ...row, outcome: 'invalid', reason: 'No valid e-mail address' };
    return {
        ...row,
        outcome: 'invalid',
        reason: email.success ? 'The name is too long' : `“${row.email}” is not an e-mail address`,
    };
}

function flagRepeatedAddress(row: RosterImportRow, firstRow: RosterImportRow): RosterImportRow {
    const isAnotherPerson = row.name && firstRow.name && normalizeKeyword(row.name) !== normalizeKeyword(firstRow.name);
    if (!isAnotherPerson) return { ...row, outcome: 'skipped', reason: `Same address as row ${firstRow.row_number}` };
    const reason = `${firstRow.name} has this address too. Each official needs their own.`;
    return { ...row, outcome: 'invalid', reason, is_shared_address: true };
}

/** Leaves the outcome `created` on the first ticked, valid row of each address. */
function checkEntries(entries: RosterEntry[], excludedRowNumbers: Set<number>): Promise<RosterImportRow[]> {
    const firstRowByEmail = new Map<string, RosterImportRow>();
    return mapInChunks(entries, (entry) => {
        const row = validateEntry(entry);
        if (row.outcome === 'invalid') return row;
        if (excludedRowNumbers.has(row.row_number)) return { ...row, ...EXCLUDED_OUTCOME };
        const firstRow = firstRowByEmail.get(row.email);
        if (firstRow) return flagRepeatedAddress(row, firstRow);
        firstRowByEmail.set(row.email, row);
        return row;
    });
}

async function inviteEntries(
    context: AppContext,
    caller: Member,
    entries: RosterEntry[],
    request: { dry_run: boolean; excluded_row_numbers?: number[] }
): Promise<Omit<RosterImportResult, 'reading'>> {
    const checkedRows = await checkEntries(entries, new Set(request.excluded_row_numbers));
    const invitees = checkedRows
        .filter((row) => row.outcome === 'created')
        .map(({ email, name }) => ({ email, name, role: 'official' as const }));
    const invites = request.dry_run
        ? await planInvites(context.db, caller.organization.id, caller.userId, invitees)
        : await writeAsMember(context, caller, (write) => inviteMembers(write, caller.userId, invitees));

    const inviteByEmail = indexBy(invites, (invite) => invite.email);
    const rows = checkedRows.map((row): RosterImportRow => {
        const invite = row.outcome === 'created' ? inviteByEmail.get(row.email) : undefined;
        const reason = invite && SKIP_REASON_BY_OUTCOME[invite.outcome];
        return reason ? { ...row, outcome: 'skipped', reason } : row;
    });
    const remainingCount = await getRemainingInviteCount(context.db, caller.userId, context.clock.now());
    const unsentCount = request.dry_run ? invites.filter((invite) => invite.outcome === 'invited').length : 0;
    return {
        counts: countOutcomes(rows),
        rows,
        remaining_invite_count: remainingCount,
        excess_invite_count: Math.max(0, unsentCount - remainingCount),
    };
}

export async function importRosterText(context: AppContext, caller: Member, body: RosterTextBody): Promise<RosterImportResult> {
    return { ...(await inviteEntries(context, caller, readPastedEntries(body.text), body)), reading: null };
}

export async function importRosterFile(context: AppContext, caller: Member, body: RosterFileBody): Promise<RosterImportResult> {
    const { file, dry_run, options = {} } = body;
    const { entries, reading } = await readRosterFile(file, options);
    return { ...(await inviteEntries(context, caller, entries, { ...options, dry_run })), reading };
}
