import { z } from 'zod';
import { assignerAccess } from '../middleware/access.js';
import {
    draftPayRunSchema,
    issuePayRunSchema,
    payrollQuerySchema,
    payrollRowPageSchema,
    payrollRowsQuerySchema,
    payrollSummarySchema,
    payRunResultSchema,
    payRunSchema,
    stubExportQuerySchema,
    totalsExportQuerySchema,
    unconfirmedPageSchema,
    unconfirmedQuerySchema,
} from '../schemas/payroll.schema.js';
import { getPayrollSummary, listPayrollRows, listUnconfirmedAssignments } from '../services/pay/payroll.service.js';
import { exportStubs, exportYearTotals } from '../services/pay/payrollExport.js';
import { draftPayRun, getPayRun, issuePayRun } from '../services/pay/payRun.service.js';
import { CSV_CONTENT_TYPE } from '../utils/csv.js';
import { defineRoute } from './defineRoute.js';

export const payrollRoutes = [
    defineRoute({
        method: 'get',
        path: '/payroll',
        operationId: 'getPayroll',
        summary: 'Totals what is owed for games through period_end (default: today), and counts what is not yet payable',
        access: assignerAccess,
        query: payrollQuerySchema,
        response: payrollSummarySchema,
        handle: ({ context, caller, query }) => getPayrollSummary(context, caller.organization, query.period_end),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll/officials',
        operationId: 'listPayrollOfficials',
        summary: 'Lists the officials who are owed pay for games through period_end (default: today), by name',
        access: assignerAccess,
        query: payrollRowsQuerySchema,
        response: payrollRowPageSchema,
        handle: ({ context, caller, query }) => listPayrollRows(context, caller.organization, query),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll/unconfirmed',
        operationId: 'listUnconfirmedAssignments',
        summary: 'Lists the assignments that were worked but are still pending, oldest first',
        access: assignerAccess,
        query: unconfirmedQuerySchema,
        response: unconfirmedPageSchema,
        handle: ({ context, query }) => listUnconfirmedAssignments(context.db, query),
    }),
    defineRoute({
        method: 'post',
        path: '/payroll/run',
        operationId: 'draftPayRun',
        summary: 'Drafts one stub per official with everything unpaid through period_end (default: today)',
        access: assignerAccess,
        body: draftPayRunSchema,
        response: payRunSchema,
        handle: ({ context, caller, body }) => draftPayRun(context, caller, body),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll/run',
        operationId: 'getPayRun',
        summary: 'Returns the drafts of a pay run for review, without changing them',
        access: assignerAccess,
        query: payrollQuerySchema,
        response: payRunSchema,
        handle: ({ context, caller, query }) => getPayRun(context, caller.organization, query.period_end),
    }),
    defineRoute({
        method: 'post',
        path: '/payroll/run/issue',
        operationId: 'issuePayRun',
        summary: 'Issues the valid drafts and lists the others with their reasons',
        access: assignerAccess,
        body: issuePayRunSchema,
        response: payRunResultSchema,
        handle: ({ context, caller, body }) => issuePayRun(context, caller, body.stubs),
    }),
    defineRoute({
        method: 'get',
        path: '/payroll/export',
        operationId: 'exportStubs',
        summary: 'Exports one CSV row per stub issued from start_date through end_date',
        access: assignerAccess,
        query: stubExportQuerySchema,
        response: z.string(),
        contentType: CSV_CONTENT_TYPE,
        handle: async ({ context, caller, query, response }) => {
            const csv = await exportStubs(context.db, caller.organization, query.start_date, query.end_date);
            response.attachment(`pay-stubs-${query.start_date}-to-${query.end_date}.csv`);
            return csv;
        },
    }),
    defineRoute({
        method: 'get',
        path: '/payroll/totals/export',
        operationId: 'exportYearTotals',
        summary: 'Exports one CSV row per official with the totals of the stubs issued in a year',
        access: assignerAccess,
        query: totalsExportQuerySchema,
        response: z.string(),
        contentType: CSV_CONTENT_TYPE,
        handle: async ({ context, caller, query, response }) => {
            const csv = await exportYearTotals(context.db, caller.organization, query.year);
            response.attachment(`pay-totals-${query.year}.csv`);
            return csv;
        },
    }),
];
