import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { createFieldError, createNameTakenError, createNotFoundError } from '../../errors.js';
import type { CreateResult } from '../../routes/defineRoute.js';
import type {
    CreateLeagueTemplateRequest,
    LeagueTemplate,
    LeagueTemplateContent,
    SavedLeagueTemplate,
} from '../../schemas/leagueTemplate.schema.js';
import type { Member } from '../access.service.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { applyTemplateToGames, countApplicableGames } from './applyTemplate.js';

/** The organization's templates by name, or only the one with `templateId`. */
export function findTemplates(db: Database, orgId: string, templateId?: string): Promise<LeagueTemplate[]> {
    const query = db
        .selectFrom('league_templates')
        .selectAll()
        .select((eb) =>
            jsonArrayFrom(
                eb
                    .selectFrom('league_template_rates')
                    .innerJoin('officiating_roles', 'officiating_roles.id', 'officiating_role_id')
                    .select(['officiating_role_id', 'rate_cents'])
                    .whereRef('template_id', '=', 'league_templates.id')
                    .orderBy('sort_index')
            ).as('rates')
        )
        .where('org_id', '=', orgId)
        .orderBy(sql`lower(name)`);
    return (templateId ? query.where('id', '=', templateId) : query).execute();
}

async function getTemplate({ db, organization }: OrganizationWrite, templateId: string): Promise<LeagueTemplate> {
    const [template] = await findTemplates(db, organization.id, templateId);
    if (!template) throw createNotFoundError();
    return template;
}

async function addApplicableCount(write: OrganizationWrite, template: LeagueTemplate): Promise<SavedLeagueTemplate> {
    return { ...template, applicable_game_count: await countApplicableGames(write, template) };
}

async function requireActiveRoles({ db, organization }: OrganizationWrite, content: LeagueTemplateContent): Promise<void> {
    const roleIds = new Set([...content.crew_role_ids, ...content.rates.map((rate) => rate.officiating_role_id)]);
    const roles = await db
        .selectFrom('officiating_roles')
        .select(['name', 'retired_at'])
        .where('org_id', '=', organization.id)
        .where('id', '=', anyOf(roleIds))
        .execute();
    if (roles.length < roleIds.size) throw createNotFoundError();
    const retiredRole = roles.find((role) => role.retired_at !== null);
    if (retiredRole) throw createFieldError('crew_role_ids', `${retiredRole.name} is retired. Pick another role.`);
}

async function requireUnusedName({ db, organization }: OrganizationWrite, templateId: string, name: string): Promise<void> {
    const duplicate = await db
        .selectFrom('league_templates')
        .select('name')
        .where('org_id', '=', organization.id)
        .where(sql`lower(name)`, '=', sql`lower(${name})`)
        .where('id', '<>', templateId)
        .executeTakeFirst();
    if (!duplicate) return;
    throw createNameTakenError(`There is already a template for ${duplicate.name}.`);
}

/** Inserts or overwrites the template. Throws `not_found` if `id` belongs to another organization. */
async function saveTemplate(write: OrganizationWrite, id: string, content: LeagueTemplateContent): Promise<SavedLeagueTemplate> {
    const { db, organization } = write;
    const { name, duration_min, crew_role_ids } = content;
    await requireActiveRoles(write, content);
    await requireUnusedName(write, id, name);

    const columns = { name, duration_min, crew_role_ids };
    await db
        .insertInto('league_templates')
        .values({ id, org_id: organization.id, ...columns })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns).where('league_templates.org_id', '=', organization.id))
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
    await db.deleteFrom('league_template_rates').where('template_id', '=', id).execute();
    const rates = content.rates.map((rate) => ({ template_id: id, ...rate }));
    if (rates.length > 0) await db.insertInto('league_template_rates').values(rates).execute();

    // Pending slots show the rate that accepting would fix.
    write.changes.markAllMembersChanged();
    return addApplicableCount(write, await getTemplate(write, id));
}

export function createTemplate(
    context: AppContext,
    caller: Member,
    body: CreateLeagueTemplateRequest
): Promise<CreateResult<SavedLeagueTemplate>> {
    const { id = randomUUID() } = body;
    return writeAsMember(context, caller, async (write) => {
        const [storedTemplate] = await findTemplates(write.db, write.organization.id, id);
        if (storedTemplate) return { record: await addApplicableCount(write, storedTemplate), isNew: false };
        return { record: await saveTemplate(write, id, body), isNew: true };
    });
}

export function updateTemplate(
    context: AppContext,
    caller: Member,
    templateId: string,
    content: LeagueTemplateContent
): Promise<SavedLeagueTemplate> {
    return writeAsMember(context, caller, async (write) => {
        const template = await getTemplate(write, templateId);
        return saveTemplate(write, template.id, content);
    });
}

export function deleteTemplate(context: AppContext, caller: Member, templateId: string): Promise<void> {
    return writeAsMember(context, caller, async ({ db, changes }) => {
        await db.deleteFrom('league_templates').where('id', '=', templateId).execute();
        changes.markAllMembersChanged();
    });
}

export function applyTemplate(context: AppContext, caller: Member, templateId: string): Promise<number> {
    return writeAsMember(context, caller, async (write) => applyTemplateToGames(write, await getTemplate(write, templateId)));
}
