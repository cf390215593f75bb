import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
    endpoints: (build) => ({
        getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
            query: () => ({ url: `/health` }),
            providesTags: ['ServerData'],
        }),
        getSync: build.query<GetSyncApiResponse, GetSyncApiArg>({
            query: () => ({ url: `/sync` }),
            providesTags: ['ServerData'],
        }),
        requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
            query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.requestCodeRequest }),
        }),
        verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
            query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg.verifyCodeRequest }),
        }),
        signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
            query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        }),
        updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
            query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.updateMeRequest }),
        }),
        deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
            query: () => ({ url: `/me`, method: 'DELETE' }),
        }),
        registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
            query: (queryArg) => ({ url: `/me/push-token`, method: 'PUT', body: queryArg.pushTokenRequest }),
        }),
        clearPushToken: build.mutation<ClearPushTokenApiResponse, ClearPushTokenApiArg>({
            query: () => ({ url: `/me/push-token`, method: 'DELETE' }),
        }),
        createCalendarFeed: build.mutation<CreateCalendarFeedApiResponse, CreateCalendarFeedApiArg>({
            query: () => ({ url: `/me/calendar-feed`, method: 'POST' }),
        }),
        deleteCalendarFeed: build.mutation<DeleteCalendarFeedApiResponse, DeleteCalendarFeedApiArg>({
            query: () => ({ url: `/me/calendar-feed`, method: 'DELETE' }),
        }),
        getCalendarFeed: build.query<GetCalendarFeedApiResponse, GetCalendarFeedApiArg>({
            query: (queryArg) => ({ url: `/calendar-feeds/${encodeURIComponent(String(queryArg.token))}/games.ics` }),
            providesTags: ['ServerData'],
        }),
        createOrganization: build.mutation<CreateOrganizationApiResponse, CreateOrganizationApiArg>({
            query: (queryArg) => ({ url: `/organizations`, method: 'POST', body: queryArg.createOrganizationRequest }),
        }),
        getOrganization: build.query<GetOrganizationApiResponse, GetOrganizationApiArg>({
            query: (queryArg) => ({ url: `/organizations/${encodeURIComponent(String(queryArg.id))}` }),
            providesTags: ['ServerData'],
        }),
        updateOrganization: build.mutation<UpdateOrganizationApiResponse, UpdateOrganizationApiArg>({
            query: (queryArg) => ({
                url: `/organizations/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PATCH',
                body: queryArg.updateOrganizationRequest,
            }),
        }),
        importRosterFile: build.mutation<ImportRosterFileApiResponse, ImportRosterFileApiArg>({
            query: (queryArg) => ({ url: `/roster-imports`, method: 'POST', body: queryArg.rosterFileRequest }),
        }),
        importRosterText: build.mutation<ImportRosterTextApiResponse, ImportRosterTextApiArg>({
            query: (queryArg) => ({ url: `/roster-imports/text`, method: 'POST', body: queryArg.rosterTextRequest }),
        }),
        listMemberships: build.query<ListMembershipsApiResponse, ListMembershipsApiArg>({
            query: (queryArg) => ({
                url: `/memberships`,
                params: {
                    org_id: queryArg.orgId,
                    search: queryArg.search,
                    role: queryArg.role,
                    status: queryArg.status,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        inviteMember: build.mutation<InviteMemberApiResponse, InviteMemberApiArg>({
            query: (queryArg) => ({ url: `/memberships`, method: 'POST', body: queryArg.inviteMemberRequest }),
        }),
        updateMemberships: build.mutation<UpdateMembershipsApiResponse, UpdateMembershipsApiArg>({
            query: (queryArg) => ({ url: `/memberships`, method: 'PATCH', body: queryArg.updateMembershipsRequest }),
        }),
        getMembership: build.query<GetMembershipApiResponse, GetMembershipApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}` }),
            providesTags: ['ServerData'],
        }),
        updateMembership: build.mutation<UpdateMembershipApiResponse, UpdateMembershipApiArg>({
            query: (queryArg) => ({
                url: `/memberships/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PATCH',
                body: queryArg.updateMembershipRequest,
            }),
        }),
        resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}/resend`, method: 'POST' }),
        }),
        revokeMembership: build.mutation<RevokeMembershipApiResponse, RevokeMembershipApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}/revoke`, method: 'POST' }),
        }),
        acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}/accept`, method: 'POST' }),
        }),
        declineInvite: build.mutation<DeclineInviteApiResponse, DeclineInviteApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}/decline`, method: 'POST' }),
        }),
        leaveMembership: build.mutation<LeaveMembershipApiResponse, LeaveMembershipApiArg>({
            query: (queryArg) => ({ url: `/memberships/${encodeURIComponent(String(queryArg.id))}/leave`, method: 'POST' }),
        }),
        listOfficiatingRoles: build.query<ListOfficiatingRolesApiResponse, ListOfficiatingRolesApiArg>({
            query: (queryArg) => ({
                url: `/officiating-roles`,
                params: {
                    org_id: queryArg.orgId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createOfficiatingRole: build.mutation<CreateOfficiatingRoleApiResponse, CreateOfficiatingRoleApiArg>({
            query: (queryArg) => ({ url: `/officiating-roles`, method: 'POST', body: queryArg.createOfficiatingRoleRequest }),
        }),
        updateOfficiatingRole: build.mutation<UpdateOfficiatingRoleApiResponse, UpdateOfficiatingRoleApiArg>({
            query: (queryArg) => ({
                url: `/officiating-roles/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PUT',
                body: queryArg.updateOfficiatingRoleRequest,
            }),
        }),
        removeOfficiatingRole: build.mutation<RemoveOfficiatingRoleApiResponse, RemoveOfficiatingRoleApiArg>({
            query: (queryArg) => ({ url: `/officiating-roles/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        }),
        listLeagueTemplates: build.query<ListLeagueTemplatesApiResponse, ListLeagueTemplatesApiArg>({
            query: (queryArg) => ({
                url: `/league-templates`,
                params: {
                    org_id: queryArg.orgId,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createLeagueTemplate: build.mutation<CreateLeagueTemplateApiResponse, CreateLeagueTemplateApiArg>({
            query: (queryArg) => ({ url: `/league-templates`, method: 'POST', body: queryArg.createLeagueTemplateRequest }),
        }),
        updateLeagueTemplate: build.mutation<UpdateLeagueTemplateApiResponse, UpdateLeagueTemplateApiArg>({
            query: (queryArg) => ({
                url: `/league-templates/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PUT',
                body: queryArg.updateLeagueTemplateRequest,
            }),
        }),
        deleteLeagueTemplate: build.mutation<DeleteLeagueTemplateApiResponse, DeleteLeagueTemplateApiArg>({
            query: (queryArg) => ({ url: `/league-templates/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        }),
        applyLeagueTemplate: build.mutation<ApplyLeagueTemplateApiResponse, ApplyLeagueTemplateApiArg>({
            query: (queryArg) => ({ url: `/league-templates/${encodeURIComponent(String(queryArg.id))}/apply`, method: 'POST' }),
        }),
        getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
            query: (queryArg) => ({
                url: `/dashboard`,
                params: {
                    org_id: queryArg.orgId,
                    filter: queryArg.filter,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        importGames: build.mutation<ImportGamesApiResponse, ImportGamesApiArg>({
            query: (queryArg) => ({ url: `/game-imports`, method: 'POST', body: queryArg.gameImportRequest }),
        }),
        getExampleSchedule: build.query<GetExampleScheduleApiResponse, GetExampleScheduleApiArg>({
            query: () => ({ url: `/game-imports/example` }),
            providesTags: ['ServerData'],
        }),
        exportGames: build.query<ExportGamesApiResponse, ExportGamesApiArg>({
            query: (queryArg) => ({
                url: `/games/export`,
                params: {
                    org_id: queryArg.orgId,
                    start_date: queryArg.startDate,
                    end_date: queryArg.endDate,
                },
            }),
            providesTags: ['ServerData'],
        }),
        listGamesNeedingCompletion: build.query<ListGamesNeedingCompletionApiResponse, ListGamesNeedingCompletionApiArg>({
            query: (queryArg) => ({
                url: `/games/needing-completion`,
                params: {
                    org_id: queryArg.orgId,
                    date: queryArg.date,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        completeGames: build.mutation<CompleteGamesApiResponse, CompleteGamesApiArg>({
            query: (queryArg) => ({ url: `/games/complete`, method: 'POST', body: queryArg.completeGamesRequest }),
        }),
        completeGame: build.mutation<CompleteGameApiResponse, CompleteGameApiArg>({
            query: (queryArg) => ({
                url: `/games/${encodeURIComponent(String(queryArg.id))}/complete`,
                method: 'POST',
                body: queryArg.completeGameRequest,
            }),
        }),
        confirmAssignments: build.mutation<ConfirmAssignmentsApiResponse, ConfirmAssignmentsApiArg>({
            query: (queryArg) => ({ url: `/assignments/confirm`, method: 'POST', body: queryArg.confirmAssignmentsRequest }),
        }),
        listGames: build.query<ListGamesApiResponse, ListGamesApiArg>({
            query: (queryArg) => ({
                url: `/games`,
                params: {
                    org_id: queryArg.orgId,
                    start_date: queryArg.startDate,
                    end_date: queryArg.endDate,
                    search: queryArg.search,
                    league_event: queryArg.leagueEvent,
                    venue_name: queryArg.venueName,
                    status: queryArg.status,
                    has_open_slots: queryArg.hasOpenSlots,
                    needs_completion: queryArg.needsCompletion,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createGame: build.mutation<CreateGameApiResponse, CreateGameApiArg>({
            query: (queryArg) => ({ url: `/games`, method: 'POST', body: queryArg.createGameRequest }),
        }),
        listGameDays: build.query<ListGameDaysApiResponse, ListGameDaysApiArg>({
            query: (queryArg) => ({
                url: `/games/days`,
                params: {
                    org_id: queryArg.orgId,
                    start_date: queryArg.startDate,
                    end_date: queryArg.endDate,
                    search: queryArg.search,
                    league_event: queryArg.leagueEvent,
                    venue_name: queryArg.venueName,
                    status: queryArg.status,
                    has_open_slots: queryArg.hasOpenSlots,
                    needs_completion: queryArg.needsCompletion,
                },
            }),
            providesTags: ['ServerData'],
        }),
        getGameSuggestions: build.query<GetGameSuggestionsApiResponse, GetGameSuggestionsApiArg>({
            query: (queryArg) => ({
                url: `/games/suggestions`,
                params: {
                    org_id: queryArg.orgId,
                },
            }),
            providesTags: ['ServerData'],
        }),
        previewOverlaps: build.query<PreviewOverlapsApiResponse, PreviewOverlapsApiArg>({
            query: (queryArg) => ({
                url: `/games/overlaps`,
                params: {
                    org_id: queryArg.orgId,
                    game_id: queryArg.gameId,
                    starts_at: queryArg.startsAt,
                    duration_min: queryArg.durationMin,
                    user_ids: queryArg.userIds,
                },
            }),
            providesTags: ['ServerData'],
        }),
        previewVenueAddress: build.query<PreviewVenueAddressApiResponse, PreviewVenueAddressApiArg>({
            query: (queryArg) => ({
                url: `/games/venue-address`,
                params: {
                    org_id: queryArg.orgId,
                    venue_name: queryArg.venueName,
                    venue_address: queryArg.venueAddress,
                },
            }),
            providesTags: ['ServerData'],
        }),
        applyVenueAddress: build.mutation<ApplyVenueAddressApiResponse, ApplyVenueAddressApiArg>({
            query: (queryArg) => ({ url: `/games/venue-address`, method: 'POST', body: queryArg.venueAddressChange }),
        }),
        cancelGames: build.mutation<CancelGamesApiResponse, CancelGamesApiArg>({
            query: (queryArg) => ({ url: `/games/cancel`, method: 'POST', body: queryArg.cancelGamesRequest }),
        }),
        getGame: build.query<GetGameApiResponse, GetGameApiArg>({
            query: (queryArg) => ({ url: `/games/${encodeURIComponent(String(queryArg.id))}` }),
            providesTags: ['ServerData'],
        }),
        updateGame: build.mutation<UpdateGameApiResponse, UpdateGameApiArg>({
            query: (queryArg) => ({
                url: `/games/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PUT',
                body: queryArg.updateGameRequest,
            }),
        }),
        cancelGame: build.mutation<CancelGameApiResponse, CancelGameApiArg>({
            query: (queryArg) => ({
                url: `/games/${encodeURIComponent(String(queryArg.id))}/cancel`,
                method: 'POST',
                body: queryArg.cancelGameRequest,
            }),
        }),
        acceptAssignments: build.mutation<AcceptAssignmentsApiResponse, AcceptAssignmentsApiArg>({
            query: (queryArg) => ({ url: `/assignments/accept`, method: 'POST', body: queryArg.acceptAssignmentsRequest }),
        }),
        acceptAssignment: build.mutation<AcceptAssignmentApiResponse, AcceptAssignmentApiArg>({
            query: (queryArg) => ({
                url: `/assignments/${encodeURIComponent(String(queryArg.id))}/accept`,
                method: 'POST',
                body: queryArg.acceptAssignmentRequest,
            }),
        }),
        declineAssignment: build.mutation<DeclineAssignmentApiResponse, DeclineAssignmentApiArg>({
            query: (queryArg) => ({
                url: `/assignments/${encodeURIComponent(String(queryArg.id))}/decline`,
                method: 'POST',
                body: queryArg.declineAssignmentRequest,
            }),
        }),
        assignSlot: build.mutation<AssignSlotApiResponse, AssignSlotApiArg>({
            query: (queryArg) => ({
                url: `/assignments/${encodeURIComponent(String(queryArg.id))}/assign`,
                method: 'POST',
                body: queryArg.assignSlotRequest,
            }),
        }),
        listStubs: build.query<ListStubsApiResponse, ListStubsApiArg>({
            query: (queryArg) => ({
                url: `/stubs`,
                params: {
                    org_id: queryArg.orgId,
                    status: queryArg.status,
                    user_id: queryArg.userId,
                    search: queryArg.search,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createStub: build.mutation<CreateStubApiResponse, CreateStubApiArg>({
            query: (queryArg) => ({ url: `/stubs`, method: 'POST', body: queryArg.createStubRequest }),
        }),
        listOwnStubs: build.query<ListOwnStubsApiResponse, ListOwnStubsApiArg>({
            query: (queryArg) => ({
                url: `/me/stubs`,
                params: {
                    org_id: queryArg.orgId,
                    issued_before: queryArg.issuedBefore,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        previewStub: build.query<PreviewStubApiResponse, PreviewStubApiArg>({
            query: (queryArg) => ({
                url: `/stubs/preview`,
                params: {
                    org_id: queryArg.orgId,
                    user_id: queryArg.userId,
                    period_start: queryArg.periodStart,
                    period_end: queryArg.periodEnd,
                },
            }),
            providesTags: ['ServerData'],
        }),
        getStub: build.query<GetStubApiResponse, GetStubApiArg>({
            query: (queryArg) => ({ url: `/stubs/${encodeURIComponent(String(queryArg.id))}` }),
            providesTags: ['ServerData'],
        }),
        updateStub: build.mutation<UpdateStubApiResponse, UpdateStubApiArg>({
            query: (queryArg) => ({
                url: `/stubs/${encodeURIComponent(String(queryArg.id))}`,
                method: 'PUT',
                body: queryArg.updateStubRequest,
            }),
        }),
        deleteStub: build.mutation<DeleteStubApiResponse, DeleteStubApiArg>({
            query: (queryArg) => ({ url: `/stubs/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        }),
        issueStub: build.mutation<IssueStubApiResponse, IssueStubApiArg>({
            query: (queryArg) => ({
                url: `/stubs/${encodeURIComponent(String(queryArg.id))}/issue`,
                method: 'POST',
                body: queryArg.issueStubRequest,
            }),
        }),
        getPayroll: build.query<GetPayrollApiResponse, GetPayrollApiArg>({
            query: (queryArg) => ({
                url: `/payroll`,
                params: {
                    org_id: queryArg.orgId,
                    period_end: queryArg.periodEnd,
                },
            }),
            providesTags: ['ServerData'],
        }),
        listPayrollOfficials: build.query<ListPayrollOfficialsApiResponse, ListPayrollOfficialsApiArg>({
            query: (queryArg) => ({
                url: `/payroll/officials`,
                params: {
                    org_id: queryArg.orgId,
                    period_end: queryArg.periodEnd,
                    search: queryArg.search,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        listUnconfirmedAssignments: build.query<ListUnconfirmedAssignmentsApiResponse, ListUnconfirmedAssignmentsApiArg>({
            query: (queryArg) => ({
                url: `/payroll/unconfirmed`,
                params: {
                    org_id: queryArg.orgId,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        draftPayRun: build.mutation<DraftPayRunApiResponse, DraftPayRunApiArg>({
            query: (queryArg) => ({ url: `/payroll/run`, method: 'POST', body: queryArg.draftPayRunRequest }),
        }),
        getPayRun: build.query<GetPayRunApiResponse, GetPayRunApiArg>({
            query: (queryArg) => ({
                url: `/payroll/run`,
                params: {
                    org_id: queryArg.orgId,
                    period_end: queryArg.periodEnd,
                },
            }),
            providesTags: ['ServerData'],
        }),
        issuePayRun: build.mutation<IssuePayRunApiResponse, IssuePayRunApiArg>({
            query: (queryArg) => ({ url: `/payroll/run/issue`, method: 'POST', body: queryArg.issuePayRunRequest }),
        }),
        exportStubs: build.query<ExportStubsApiResponse, ExportStubsApiArg>({
            query: (queryArg) => ({
                url: `/payroll/export`,
                params: {
                    org_id: queryArg.orgId,
                    start_date: queryArg.startDate,
                    end_date: queryArg.endDate,
                },
            }),
            providesTags: ['ServerData'],
        }),
        exportYearTotals: build.query<ExportYearTotalsApiResponse, ExportYearTotalsApiArg>({
            query: (queryArg) => ({
                url: `/payroll/totals/export`,
                params: {
                    org_id: queryArg.orgId,
                    year: queryArg.year,
                },
            }),
            providesTags: ['ServerData'],
        }),
        listAvailabilityBlocks: build.query<ListAvailabilityBlocksApiResponse, ListAvailabilityBlocksApiArg>({
            query: (queryArg) => ({
                url: `/availability-blocks`,
                params: {
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createAvailabilityBlock: build.mutation<CreateAvailabilityBlockApiResponse, CreateAvailabilityBlockApiArg>({
            query: (queryArg) => ({ url: `/availability-blocks`, method: 'POST', body: queryArg.createAvailabilityBlockRequest }),
        }),
        listBlockOccurrences: build.query<ListBlockOccurrencesApiResponse, ListBlockOccurrencesApiArg>({
            query: (queryArg) => ({
                url: `/availability-blocks/occurrences`,
                params: {
                    starts_at: queryArg.startsAt,
                    ends_at: queryArg.endsAt,
                },
            }),
            providesTags: ['ServerData'],
        }),
        clearBlockedRange: build.mutation<ClearBlockedRangeApiResponse, ClearBlockedRangeApiArg>({
            query: (queryArg) => ({ url: `/availability-blocks/clear`, method: 'POST', body: queryArg.clearBlockedRangeRequest }),
        }),
        deleteAvailabilityBlock: build.mutation<DeleteAvailabilityBlockApiResponse, DeleteAvailabilityBlockApiArg>({
            query: (queryArg) => ({ url: `/availability-blocks/${encodeURIComponent(String(queryArg.id))}`, method: 'DELETE' }),
        }),
        listOfficialCandidates: build.query<ListOfficialCandidatesApiResponse, ListOfficialCandidatesApiArg>({
            query: (queryArg) => ({
                url: `/official-candidates`,
                params: {
                    org_id: queryArg.orgId,
                    starts_at: queryArg.startsAt,
                    duration_min: queryArg.durationMin,
                    officiating_role_id: queryArg.officiatingRoleId,
                    league_event: queryArg.leagueEvent,
                    venue_name: queryArg.venueName,
                    game_id: queryArg.gameId,
                    crew_user_ids: queryArg.crewUserIds,
                    user_id: queryArg.userId,
                    search: queryArg.search,
                    cursor: queryArg.cursor,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ['ServerData'],
        }),
        createAssignmentProposal: build.mutation<CreateAssignmentProposalApiResponse, CreateAssignmentProposalApiArg>({
            query: (queryArg) => ({ url: `/assignment-proposals`, method: 'POST', body: queryArg.assignmentProposalRequest }),
        }),
        applyAssignmentProposal: build.mutation<ApplyAssignmentProposalApiResponse, ApplyAssignmentProposalApiArg>({
            query: (queryArg) => ({ url: `/assignment-proposals/apply`, method: 'POST', body: queryArg.applyProposalRequest }),
        }),
        remindPendingOfficials: build.mutation<RemindPendingOfficialsApiResponse, RemindPendingOfficialsApiArg>({
            query: (queryArg) => ({ url: `/reminders`, method: 'POST', body: queryArg.remindPendingRequest }),
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 OK */ {
    status: 'ok';
};
export type GetHealthApiArg = void;
export type GetSyncApiResponse = /** status 200 OK */ Sync;
export type GetSyncApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
    requestCodeRequest: RequestCodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 OK */ SignIn;
export type VerifyCodeApiArg = {
    verifyCodeRequest: VerifyCodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type UpdateMeApiResponse = /** status 200 OK */ User;
export type UpdateMeApiArg = {
    updateMeRequest: UpdateMeRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
    pushTokenRequest: PushTokenRequest;
};
export type ClearPushTokenApiResponse = unknown;
export type ClearPushTokenApiArg = void;
export type CreateCalendarFeedApiResponse = /** status 201 Created */ CalendarFeed;
export type CreateCalendarFeedApiArg = void;
export type DeleteCalendarFeedApiResponse = unknown;
export type DeleteCalendarFeedApiArg = void;
export type GetCalendarFeedApiResponse = /** status 200 OK */ string;
export type GetCalendarFeedApiArg = {
    token: string;
};
export type CreateOrganizationApiResponse = /** status 200 OK */ Organization | /** status 201 Created */ Organization;
export type CreateOrganizationApiArg = {
    createOrganizationRequest: CreateOrganizationRequest;
};
export type GetOrganizationApiResponse = /** status 200 OK */ OrganizationDetail;
export type GetOrganizationApiArg = {
    id: string;
};
export type UpdateOrganizationApiResponse = /** status 200 OK */ OrganizationDetail;
export type UpdateOrganizationApiArg = {
    id: string;
    updateOrganizationRequest: UpdateOrganizationRequest;
};
export type ImportRosterFileApiResponse = /** status 200 OK */ RosterImportResult;
export type ImportRosterFileApiArg = {
    rosterFileRequest: RosterFileRequest;
};
export type ImportRosterTextApiResponse = /** status 200 OK */ RosterImportResult;
export type ImportRosterTextApiArg = {
    rosterTextRequest: RosterTextRequest;
};
export type ListMembershipsApiResponse = /** status 200 OK */ MembershipPage;
export type ListMembershipsApiArg = {
    orgId: string;
    search?: string;
    role?: MemberRole;
    status?: MembershipStatus;
    cursor?: string;
    limit?: number;
};
export type InviteMemberApiResponse = /** status 200 OK */ Membership | /** status 201 Created */ Membership;
export type InviteMemberApiArg = {
    inviteMemberRequest: InviteMemberRequest;
};
export type UpdateMembershipsApiResponse = /** status 200 OK */ MembershipList;
export type UpdateMembershipsApiArg = {
    updateMembershipsRequest: UpdateMembershipsRequest;
};
export type GetMembershipApiResponse = /** status 200 OK */ MembershipDetail;
export type GetMembershipApiArg = {
    id: string;
};
export type UpdateMembershipApiResponse = /** status 200 OK */ Membership;
export type UpdateMembershipApiArg = {
    id: string;
    updateMembershipRequest: UpdateMembershipRequest;
};
export type ResendInviteApiResponse = /** status 200 OK */ Membership;
export type ResendInviteApiArg = {
    id: string;
};
export type RevokeMembershipApiResponse = /** status 200 OK */ Membership;
export type RevokeMembershipApiArg = {
    id: string;
};
export type AcceptInviteApiResponse = /** status 200 OK */ Membership;
export type AcceptInviteApiArg = {
    id: string;
};
export type DeclineInviteApiResponse = /** status 200 OK */ Membership;
export type DeclineInviteApiArg = {
    id: string;
};
export type LeaveMembershipApiResponse = /** status 200 OK */ Membership;
export type LeaveMembershipApiArg = {
    id: string;
};
export type ListOfficiatingRolesApiResponse = /** status 200 OK */ OfficiatingRolePage;
export type ListOfficiatingRolesApiArg = {
    orgId: string;
    cursor?: string;
    limit?: number;
};
export type CreateOfficiatingRoleApiResponse = /** status 200 OK */ OfficiatingRole | /** status 201 Created */ OfficiatingRole;
export type CreateOfficiatingRoleApiArg = {
    createOfficiatingRoleRequest: CreateOfficiatingRoleRequest;
};
export type UpdateOfficiatingRoleApiResponse = /** status 200 OK */ OfficiatingRole;
export type UpdateOfficiatingRoleApiArg = {
    id: string;
    updateOfficiatingRoleRequest: UpdateOfficiatingRoleRequest;
};
export type RemoveOfficiatingRoleApiResponse = unknown;
export type RemoveOfficiatingRoleApiArg = {
    id: string;
};
export type ListLeagueTemplatesApiResponse = /** status 200 OK */ LeagueTemplateList;
export type ListLeagueTemplatesApiArg = {
    orgId: string;
};
export type CreateLeagueTemplateApiResponse =
    /** status 200 OK */ SavedLeagueTemplate | /** status 201 Created */ SavedLeagueTemplate;
export type CreateLeagueTemplateApiArg = {
    createLeagueTemplateRequest: CreateLeagueTemplateRequest;
};
export type UpdateLeagueTemplateApiResponse = /** status 200 OK */ SavedLeagueTemplate;
export type UpdateLeagueTemplateApiArg = {
    id: string;
    updateLeagueTemplateRequest: UpdateLeagueTemplateRequest;
};
export type DeleteLeagueTemplateApiResponse = unknown;
export type DeleteLeagueTemplateApiArg = {
    id: string;
};
export type ApplyLeagueTemplateApiResponse = /** status 200 OK */ AppliedLeagueTemplate;
export type ApplyLeagueTemplateApiArg = {
    id: string;
};
export type GetDashboardApiResponse = /** status 200 OK */ Dashboard;
export type GetDashboardApiArg = {
    orgId: string;
    /** Narrows games, not the counts */
    filter?: 'all' | 'flagged' | 'open';
    cursor?: string;
    limit?: number;
};
export type ImportGamesApiResponse = /** status 200 OK */ GameImportResult;
export type ImportGamesApiArg = {
    gameImportRequest: GameImportRequest;
};
export type GetExampleScheduleApiResponse = /** status 200 OK */ string;
export type GetExampleScheduleApiArg = void;
export type ExportGamesApiResponse = /** status 200 OK */ string;
export type ExportGamesApiArg = {
    orgId: string;
    startDate?: string;
    endDate?: string;
};
export type ListGamesNeedingCompletionApiResponse = /** status 200 OK */ GameDetailPage;
export type ListGamesNeedingCompletionApiArg = {
    orgId: string;
    date?: string;
    cursor?: string;
    limit?: number;
};
export type CompleteGamesApiResponse = /** status 200 OK */ CompleteGamesResult;
export type CompleteGamesApiArg = {
    completeGamesRequest: CompleteGamesRequest;
};
export type CompleteGameApiResponse = /** status 200 OK */ GameDetail;
export type CompleteGameApiArg = {
    id: string;
    completeGameRequest: CompleteGameRequest;
};
export type ConfirmAssignmentsApiResponse = /** status 200 OK */ ConfirmAssignmentsResult;
export type ConfirmAssignmentsApiArg = {
    confirmAssignmentsRequest: ConfirmAssignmentsRequest;
};
export type ListGamesApiResponse = /** status 200 OK */ GamePage;
export type ListGamesApiArg = {
    orgId: string;
    startDate?: string;
    endDate?: string;
    search?: string;
    leagueEvent?: string;
    venueName?: string;
    status?: GameStatus;
    hasOpenSlots?: 'true' | 'false';
    needsCompletion?: 'true' | 'false';
    cursor?: string;
    limit?: number;
};
export type CreateGameApiResponse = /** status 200 OK */ GameDetail | /** status 201 Created */ GameDetail;
export type CreateGameApiArg = {
    createGameRequest: CreateGameRequest;
};
export type ListGameDaysApiResponse = /** status 200 OK */ GameDays;
export type ListGameDaysApiArg = {
    orgId: string;
    startDate?: string;
    endDate?: string;
    search?: string;
    leagueEvent?: string;
    venueName?: string;
    status?: GameStatus;
    hasOpenSlots?: 'true' | 'false';
    needsCompletion?: 'true' | 'false';
};
export type GetGameSuggestionsApiResponse = /** status 200 OK */ GameSuggestions;
export type GetGameSuggestionsApiArg = {
    orgId: string;
};
export type PreviewOverlapsApiResponse = /** status 200 OK */ Overlaps;
export type PreviewOverlapsApiArg = {
    orgId: string;
    /** The game being edited */
    gameId?: string;
    startsAt: string;
    durationMin: number;
    /** Comma-separated, one per filled slot. Leave out a slot that stays declined. */
    userIds: string;
};
export type PreviewVenueAddressApiResponse = /** status 200 OK */ GameCount;
export type PreviewVenueAddressApiArg = {
    orgId: string;
    venueName: string;
    venueAddress: string;
};
export type ApplyVenueAddressApiResponse = /** status 200 OK */ GameCount;
export type ApplyVenueAddressApiArg = {
    venueAddressChange: VenueAddressChange;
};
export type CancelGamesApiResponse = /** status 200 OK */ CancelGamesResult;
export type CancelGamesApiArg = {
    cancelGamesRequest: CancelGamesRequest;
};
export type GetGameApiResponse = /** status 200 OK */ GameDetail;
export type GetGameApiArg = {
    id: string;
};
export type UpdateGameApiResponse = /** status 200 OK */ GameDetail;
export type UpdateGameApiArg = {
    id: string;
    updateGameRequest: UpdateGameRequest;
};
export type CancelGameApiResponse = /** status 200 OK */ GameDetail;
export type CancelGameApiArg = {
    id: string;
    cancelGameRequest: CancelGameRequest;
};
export type AcceptAssignmentsApiResponse = /** status 200 OK */ AcceptAssignmentsResult;
export type AcceptAssignmentsApiArg = {
    acceptAssignmentsRequest: AcceptAssignmentsRequest;
};
export type AcceptAssignmentApiResponse = /** status 200 OK */ Assignment;
export type AcceptAssignmentApiArg = {
    id: string;
    acceptAssignmentRequest: AcceptAssignmentRequest;
};
export type DeclineAssignmentApiResponse = /** status 200 OK */ Assignment;
export type DeclineAssignmentApiArg = {
    id: string;
    declineAssignmentRequest: DeclineAssignmentRequest;
};
export type AssignSlotApiResponse = /** status 200 OK */ GameDetail;
export type AssignSlotApiArg = {
    id: string;
    assignSlotRequest: AssignSlotRequest;
};
export type ListStubsApiResponse = /** status 200 OK */ PayStubPage;
export type ListStubsApiArg = {
    orgId: string;
    status?: PayStubStatus;
    userId?: string;
    search?: string;
    cursor?: string;
    limit?: number;
};
export type CreateStubApiResponse = /** status 200 OK */ PayStubDetail | /** status 201 Created */ PayStubDetail;
export type CreateStubApiArg = {
    createStubRequest: CreateStubRequest;
};
export type ListOwnStubsApiResponse = /** status 200 OK */ PayStubPage;
export type ListOwnStubsApiArg = {
    orgId?: string;
    issuedBefore?: string;
    cursor?: string;
    limit?: number;
};
export type PreviewStubApiResponse = /** status 200 OK */ StubPreview;
export type PreviewStubApiArg = {
    orgId: string;
    userId: string;
    periodStart?: string;
    periodEnd?: string;
};
export type GetStubApiResponse = /** status 200 OK */ PayStubDetail;
export type GetStubApiArg = {
    id: string;
};
export type UpdateStubApiResponse = /** status 200 OK */ PayStubDetail;
export type UpdateStubApiArg = {
    id: string;
    updateStubRequest: UpdateStubRequest;
};
export type DeleteStubApiResponse = unknown;
export type DeleteStubApiArg = {
    id: string;
};
export type IssueStubApiResponse = /** status 200 OK */ PayStubDetail;
export type IssueStubApiArg = {
    id: string;
    issueStubRequest: IssueStubRequest;
};
export type GetPayrollApiResponse = /** status 200 OK */ PayrollSummary;
export type GetPayrollApiArg = {
    orgId: string;
    periodEnd?: string;
};
export type ListPayrollOfficialsApiResponse = /** status 200 OK */ PayrollRowPage;
export type ListPayrollOfficialsApiArg = {
    orgId: string;
    periodEnd?: string;
    search?: string;
    cursor?: string;
    limit?: number;
};
export type ListUnconfirmedAssignmentsApiResponse = /** status 200 OK */ UnconfirmedAssignmentPage;
export type ListUnconfirmedAssignmentsApiArg = {
    orgId: string;
    cursor?: string;
    limit?: number;
};
export type DraftPayRunApiResponse = /** status 200 OK */ PayRun;
export type DraftPayRunApiArg = {
    draftPayRunRequest: DraftPayRunRequest;
};
export type GetPayRunApiResponse = /** status 200 OK */ PayRun;
export type GetPayRunApiArg = {
    orgId: string;
    periodEnd?: string;
};
export type IssuePayRunApiResponse = /** status 200 OK */ PayRunResult;
export type IssuePayRunApiArg = {
    issuePayRunRequest: IssuePayRunRequest;
};
export type ExportStubsApiResponse = /** status 200 OK */ string;
export type ExportStubsApiArg = {
    orgId: string;
    startDate: string;
    endDate: string;
};
export type ExportYearTotalsApiResponse = /** status 200 OK */ string;
export type ExportYearTotalsApiArg = {
    orgId: string;
    year: number;
};
export type ListAvailabilityBlocksApiResponse = /** status 200 OK */ AvailabilityBlockPage;
export type ListAvailabilityBlocksApiArg = {
    cursor?: string;
    limit?: number;
};
export type CreateAvailabilityBlockApiResponse =
    /** status 200 OK */ AvailabilityBlock | /** status 201 Created */ AvailabilityBlock;
export type CreateAvailabilityBlockApiArg = {
    createAvailabilityBlockRequest: CreateAvailabilityBlockRequest;
};
export type ListBlockOccurrencesApiResponse = /** status 200 OK */ BlockOccurrenceList;
export type ListBlockOccurrencesApiArg = {
    startsAt: string;
    endsAt: string;
};
export type ClearBlockedRangeApiResponse = unknown;
export type ClearBlockedRangeApiArg = {
    clearBlockedRangeRequest: ClearBlockedRangeRequest;
};
export type DeleteAvailabilityBlockApiResponse = unknown;
export type DeleteAvailabilityBlockApiArg = {
    id: string;
};
export type ListOfficialCandidatesApiResponse = /** status 200 OK */ OfficialCandidatePage;
export type ListOfficialCandidatesApiArg = {
    orgId: string;
    startsAt: string;
    durationMin: number;
    officiatingRoleId: string;
    leagueEvent?: string;
    venueName?: string;
    /** The game being edited, saved or not. Its stored time is ignored. */
    gameId?: string;
    /** Comma-separated officials in the game’s other slots. The default is the stored crew. */
    crewUserIds?: string;
    /** Checks only this official. */
    userId?: string;
    search?: string;
    cursor?: string;
    limit?: number;
};
export type CreateAssignmentProposalApiResponse = /** status 200 OK */ AssignmentProposal;
export type CreateAssignmentProposalApiArg = {
    assignmentProposalRequest: AssignmentProposalRequest;
};
export type ApplyAssignmentProposalApiResponse = /** status 200 OK */ AppliedProposal;
export type ApplyAssignmentProposalApiArg = {
    applyProposalRequest: ApplyProposalRequest;
};
export type RemindPendingOfficialsApiResponse = /** status 200 OK */ ReminderResult;
export type RemindPendingOfficialsApiArg = {
    remindPendingRequest: RemindPendingRequest;
};
export type ErrorCode =
    | 'invalid_request'
    | 'code_invalid'
    | 'unauthenticated'
    | 'membership_revoked'
    | 'role_required'
    | 'https_required'
    | 'not_found'
    | 'assignment_overlap'
    | 'decline_deadline_passed'
    | 'assignment_closed'
    | 'assignment_paid'
    | 'game_changed'
    | 'game_not_started'
    | 'game_closed'
    | 'stub_changed'
    | 'stub_issued'
    | 'last_assigner'
    | 'invite_closed'
    | 'name_taken'
    | 'currency_locked'
    | 'payload_too_large'
    | 'negative_net'
    | 'empty_stub'
    | 'invalid_base_line'
    | 'not_an_official'
    | 'import_unreadable'
    | 'import_ambiguous'
    | 'rate_limited'
    | 'internal_error'
    | 'service_unavailable';
export type ImportQuestion = {
    /** The import option that answers the question */
    option: 'date_order' | 'year';
    row_number: number;
    /** A date, as the file spells it, that raises the question */
    sample_value: string;
};
export type ImportHeader = {
    column_index: number;
    name: string;
    /** The first value in the column */
    sample_value: string | null;
};
export type ErrorBody = {
    code: ErrorCode;
    message: string;
    details?: {
        fields?: {
            field: string;
            message: string;
        }[];
        /** The slots of a proposal that can no longer be applied */
        assignment_ids?: string[];
        /** With code_invalid */
        attempts_left?: number;
        /** With last_assigner */
        org_id?: string;
        /** With game_changed from an accept: the current value */
        starts_at?: string;
        /** With game_changed from an accept: the current value */
        venue_name?: string;
        /** With game_changed from an accept: the current value */
        rate_cents?: number;
        /** Why an import was refused, such as columns_missing or row_count */
        cause?: string;
        questions?: ImportQuestion[];
        headers?: ImportHeader[];
        header_row_number?: number;
        /** The column index found for each field */
        columns?: {
            [key: string]: number | null;
        };
        missing_fields?: string[];
        [key: string]: unknown;
    };
};
export type User = {
    id: string;
    email: string | null;
    display_name: string | null;
    notifications_enabled: boolean;
    push_id: string | null;
    has_calendar_feed: boolean;
};
export type SyncOrganization = {
    id: string;
    name: string;
    currency: string;
    timezone: string;
    reminders_enabled: boolean;
    created_at: string;
    /** Empty while the user is only invited */
    assigner_emails: string[];
};
export type MemberRole = 'official' | 'assigner';
export type MembershipStatus = 'invited' | 'active' | 'declined' | 'revoked';
export type Membership = {
    id: string;
    org_id: string;
    /** Null until the invite is first accepted */
    user_id: string | null;
    role: MemberRole;
    status: MembershipStatus;
    /** The name on the account; before the first acceptance, on the invite */
    display_name: string | null;
    /** Null once the account is deleted */
    invited_email: string | null;
    invited_name: string | null;
    invited_at: string;
    /** Empty means every role */
    qualified_role_ids: string[];
    /** Empty means every league */
    qualified_leagues: string[];
    /** Empty means every venue */
    qualified_venues: string[];
    max_games_per_day: number;
    created_at: string;
};
export type SyncRole = {
    id: string;
    org_id: string;
    name: string;
    /** Null unless the user is an assigner of the organization */
    base_rate_cents: number | null;
    retired_at: string | null;
};
export type GameStatus = 'scheduled' | 'completed' | 'canceled';
export type Game = {
    id: string;
    org_id: string;
    starts_at: string;
    ends_at: string;
    duration_min: number;
    venue_name: string;
    venue_address: string;
    playing_field_name: string | null;
    league_event: string;
    home_team: string | null;
    away_team: string | null;
    game_number: string | null;
    notes: string | null;
    status: GameStatus;
    version: number;
    updated_at: string;
};
export type AssignmentStatus = 'unfilled' | 'pending' | 'accepted' | 'declined' | 'removed';
export type RemovalReason = 'reassigned' | 'cleared' | 'slot_deleted' | 'game_canceled' | 'member_revoked' | 'overlap';
export type PayStatus = 'none' | 'expected' | 'fee_expected' | 'paid';
export type OwnAssignment = {
    is_own: true;
    id: string;
    game_id: string;
    slot_index: number;
    officiating_role_id: string;
    role_name: string;
    user_id: string | null;
    /** Null while nobody is assigned */
    display_name: string | null;
    status: AssignmentStatus;
    status_before_removal: AssignmentStatus | null;
    org_id: string;
    /** False for a row that is sent only for its cancellation fee */
    is_current: boolean;
    removal_reason: RemovalReason | null;
    decline_reason: string | null;
    responded_at: string | null;
    worked: boolean;
    rate_cents_snapshot: number | null;
    /** The snapshot, or else the rate that accepting would fix */
    rate_cents: number;
    cancellation_fee_cents: number;
    /** The game’s start when it was canceled */
    canceled_starts_at: string | null;
    paid_stub_id: string | null;
    pay_status: PayStatus;
    /** Pending, and still open to Accept and Decline */
    can_answer: boolean;
    /** An accepted row can be declined before this instant */
    decline_deadline: string | null;
};
export type PayStubStatus = 'draft' | 'issued';
export type PayStub = {
    id: string;
    org_id: string;
    user_id: string;
    period_start: string;
    period_end: string;
    status: PayStubStatus;
    version: number;
    issued_at: string | null;
    gross_cents: number;
    deductions_cents: number;
    net_cents: number;
    game_count: number;
    official_name: string;
    organization_name: string;
    currency: string;
};
export type PayLineKind = 'base' | 'fee' | 'deduction';
export type PayLine = {
    id: string;
    stub_id: string;
    line_index: number;
    assignment_id: string | null;
    kind: PayLineKind;
    label: string;
    amount_cents: number;
    game_date: string | null;
    role_name: string | null;
};
export type Sync = {
    user: User;
    organizations: SyncOrganization[];
    /** The active memberships and the open invites */
    memberships: Membership[];
    officiating_roles: SyncRole[];
    /** By start */
    games: Game[];
    assignments: (
        | OwnAssignment
        | {
              is_own: false;
              id: string;
              game_id: string;
              slot_index: number;
              officiating_role_id: string;
              role_name: string;
              user_id: string | null;
              /** Null while nobody is assigned */
              display_name: string | null;
              status: AssignmentStatus;
              status_before_removal: AssignmentStatus | null;
          }
    )[];
    /** Issued this year or last, newest first */
    stubs: PayStub[];
    lines: PayLine[];
    has_older_stubs: boolean;
};
export type RequestCodeRequest = {
    email: string;
};
export type SignIn = {
    token: string;
    user: User;
};
export type VerifyCodeRequest = {
    email: string;
    code: string;
};
export type UpdateMeRequest = {
    display_name?: string | null;
    notifications_enabled?: boolean;
};
export type PushPlatform = 'ios' | 'android';
export type PushTokenRequest = {
    push_id: string;
    platform: PushPlatform;
};
export type CalendarFeed = {
    url: string;
};
export type Organization = {
    id: string;
    name: string;
    currency: string;
    timezone: string;
    reminders_enabled: boolean;
    created_at: string;
};
export type CreateOrganizationRequest = {
    id?: string;
    name: string;
    currency: string;
    timezone: string;
};
export type OrganizationDetail = {
    id: string;
    name: string;
    currency: string;
    timezone: string;
    reminders_enabled: boolean;
    created_at: string;
    is_currency_locked: boolean;
};
export type UpdateOrganizationRequest = {
    name?: string;
    currency?: string;
    timezone?: string;
    reminders_enabled?: boolean;
};
export type ImportCounts = {
    created: number;
    updated: number;
    unchanged: number;
    skipped: number;
    invalid: number;
};
export type ImportOutcome = 'created' | 'updated' | 'unchanged' | 'skipped' | 'invalid';
export type RosterImportRow = {
    /** As a spreadsheet shows it */
    row_number: number;
    outcome: ImportOutcome;
    /** A sentence for the assigner; on every skipped or invalid row */
    reason?: string;
    /** True if the row is skipped because it was unticked */
    is_excluded?: boolean;
    email: string;
    name: string | null;
    /** True if an earlier row has another name at this address */
    is_shared_address?: boolean;
};
export type RosterImportColumns = {
    email?: number | null;
    name?: number | null;
    first_name?: number | null;
    last_name?: number | null;
};
export type RosterImportReading = {
    sheet_name: string | null;
    /** 0 if the file has no header */
    header_row_number: number;
    headers: ImportHeader[];
    columns: RosterImportColumns;
};
export type RosterImportResult = {
    counts: ImportCounts;
    /** One entry per person; created means invited */
    rows: RosterImportRow[];
    /** Invites that the caller can still send under the daily limit */
    remaining_invite_count: number;
    /** In a dry run, the invites over that limit. Above 0, confirming is refused. */
    excess_invite_count: number;
    /** Null for pasted text */
    reading: RosterImportReading | null;
};
export type RosterImportOptions = {
    /** Overrides the detected header row */
    header_row_number?: number;
    /** Rows that the assigner unticked */
    excluded_row_numbers?: number[];
    columns?: RosterImportColumns;
};
export type RosterFileRequest = {
    file: Blob;
    org_id: string;
    dry_run: 'true' | 'false';
    options?: RosterImportOptions;
};
export type RosterTextRequest = {
    org_id: string;
    dry_run: boolean;
    text: string;
    /** Rows that the assigner unticked */
    excluded_row_numbers?: number[];
};
export type MembershipTotals = {
    official_count: number;
    assigner_count: number;
    invited_count: number;
    declined_count: number;
    revoked_count: number;
};
export type MembershipPage = {
    items: Membership[];
    next_cursor: string | null;
    totals: MembershipTotals;
};
export type InviteMemberRequest = {
    org_id: string;
    email: string;
    role: MemberRole;
    name?: string | null;
};
export type MembershipList = {
    items: Membership[];
};
export type UpdateMembershipsRequest = {
    org_id: string;
    membership_ids: string[];
    qualified_role_ids?: string[];
    qualified_leagues?: string[];
    qualified_venues?: string[];
    max_games_per_day?: number;
};
export type MemberGame = {
    game_id: string;
    assignment_id: string;
    starts_at: string;
    duration_min: number;
    venue_name: string;
    playing_field_name: string | null;
    league_event: string;
    role_name: string;
    status: 'pending' | 'accepted';
};
export type MembershipDetail = {
    id: string;
    org_id: string;
    /** Null until the invite is first accepted */
    user_id: string | null;
    role: MemberRole;
    status: MembershipStatus;
    /** The name on the account; before the first acceptance, on the invite */
    display_name: string | null;
    /** Null once the account is deleted */
    invited_email: string | null;
    invited_name: string | null;
    invited_at: string;
    /** Empty means every role */
    qualified_role_ids: string[];
    /** Empty means every league */
    qualified_leagues: string[];
    /** Empty means every venue */
    qualified_venues: string[];
    max_games_per_day: number;
    created_at: string;
    upcoming_games: MemberGame[];
    upcoming_game_count: number;
    owed_cents: number;
};
export type UpdateMembershipRequest = {
    qualified_role_ids?: string[];
    qualified_leagues?: string[];
    qualified_venues?: string[];
    max_games_per_day?: number;
};
export type OfficiatingRole = {
    id: string;
    org_id: string;
    name: string;
    base_rate_cents: number;
    retired_at: string | null;
};
export type OfficiatingRolePage = {
    items: OfficiatingRole[];
    next_cursor: string | null;
};
export type CreateOfficiatingRoleRequest = {
    id?: string;
    org_id: string;
    name: string;
    base_rate_cents: number;
};
export type UpdateOfficiatingRoleRequest = {
    name: string;
    base_rate_cents: number;
};
export type LeagueTemplateRate = {
    officiating_role_id: string;
    rate_cents: number;
};
export type LeagueTemplate = {
    id: string;
    org_id: string;
    name: string;
    duration_min: number;
    crew_role_ids: string[];
    rates: LeagueTemplateRate[];
};
export type LeagueTemplateList = {
    items: LeagueTemplate[];
};
export type SavedLeagueTemplate = {
    id: string;
    org_id: string;
    name: string;
    duration_min: number;
    crew_role_ids: string[];
    rates: LeagueTemplateRate[];
    /** The number of games that applying the template would change */
    applicable_game_count: number;
};
export type CreateLeagueTemplateRequest = {
    id?: string;
    org_id: string;
    name: string;
    duration_min: number;
    crew_role_ids: string[];
    rates?: LeagueTemplateRate[];
};
export type UpdateLeagueTemplateRequest = {
    name: string;
    duration_min: number;
    crew_role_ids: string[];
    rates?: LeagueTemplateRate[];
};
export type AppliedLeagueTemplate = {
    updated_game_count: number;
};
export type SlotCounts = {
    filled: number;
    accepted: number;
    pending: number;
    declined: number;
    unfilled: number;
};
export type SetupChecklist = {
    has_rates: boolean;
    /** An official is active or invited */
    has_officials: boolean;
    has_games: boolean;
};
export type GameSummary = {
    id: string;
    org_id: string;
    starts_at: string;
    ends_at: string;
    duration_min: number;
    venue_name: string;
    venue_address: string;
    playing_field_name: string | null;
    league_event: string;
    home_team: string | null;
    away_team: string | null;
    game_number: string | null;
    notes: string | null;
    status: GameStatus;
    version: number;
    updated_at: string;
    /** Within 48 hours, with a declined or unfilled slot */
    is_flagged: boolean;
    /** Ended and not yet marked complete */
    needs_completion: boolean;
    /** The status of each slot, in slot order */
    slot_statuses: AssignmentStatus[];
};
export type GamePage = {
    items: GameSummary[];
    next_cursor: string | null;
};
export type Dashboard = {
    counts: SlotCounts;
    game_count: number;
    flagged_count: number;
    /** Of all past games */
    needs_completion_count: number;
    setup: SetupChecklist;
    games: GamePage;
};
export type GameImportChangedField =
    | 'status'
    | 'starts_at'
    | 'duration_min'
    | 'venue_name'
    | 'playing_field_name'
    | 'venue_address'
    | 'league_event'
    | 'home_team'
    | 'away_team'
    | 'game_number'
    | 'notes';
export type GameImportChange = {
    field: GameImportChangedField;
    old_value: string | null;
    new_value: string | null;
};
export type GameImportReopenedSlot = {
    role_name: string;
    display_name: string;
    reason: string;
};
export type GameImportRow = {
    /** As a spreadsheet shows it */
    row_number: number;
    outcome: ImportOutcome;
    /** A sentence for the assigner; on every skipped or invalid row */
    reason?: string;
    /** True if the row is skipped because it was unticked */
    is_excluded?: boolean;
    /** The game after the import; on the first 100 new and 3,000 changed games */
    game?: {
        game_number: string | null;
        starts_at: string;
        duration_min: number;
        league_event: string;
        venue_name: string;
        playing_field_name: string | null;
        home_team: string | null;
        away_team: string | null;
    };
    changes?: GameImportChange[];
    is_crew_asked_again?: boolean;
    /** Slots whose official cannot follow the change */
    reopened_slots?: GameImportReopenedSlot[];
};
export type GameImportColumns = {
    game_number?: number | null;
    date?: number | null;
    start_time?: number | null;
    end_time?: number | null;
    duration?: number | null;
    venue_name?: number | null;
    playing_field_name?: number | null;
    venue_address?: number | null;
    league_event?: number | null;
    home_team?: number | null;
    away_team?: number | null;
    status?: number | null;
    event_type?: number | null;
    timezone?: number | null;
    notes?: number | null;
};
export type DateOrder = 'dmy' | 'mdy';
export type ImportClockFormat = 'as_written' | 'daytime';
export type GameImportReading = {
    sheet_name: string | null;
    header_row_number: number;
    headers: ImportHeader[];
    columns: GameImportColumns;
    /** Null if no date depends on it */
    date_order: DateOrder | null;
    /** Null if every date has its own */
    year: number | null;
    clock_format: ImportClockFormat;
    /** The zone of rows that give none */
    timezone: string;
    /** The zones that rows give */
    file_timezones: string[];
    first_starts_at: string | null;
    last_starts_at: string | null;
};
export type GameImportDefaults = {
    duration_min: number;
    league_event: string;
    crew: {
        officiating_role_id: string;
        role_name: string;
    }[];
};
export type GameImportLeague = {
    name: string;
    game_count: number;
};
export type GameImportResult = {
    counts: ImportCounts;
    /** One entry per data row, in file order */
    rows: GameImportRow[];
    reopened_slot_count: number;
    reading: GameImportReading;
    defaults: GameImportDefaults;
    /** Leagues of new games that had no saved template */
    leagues_without_template: GameImportLeague[];
};
export type GameImportTemplate = {
    name: string;
    duration_min: number;
    crew_role_ids: string[];
};
export type GameImportOptions = {
    /** Overrides the detected header row */
    header_row_number?: number;
    /** Rows that the assigner unticked */
    excluded_row_numbers?: number[];
    date_order?: DateOrder;
    /** The year of the first date that has none */
    year?: number;
    clock_format?: ImportClockFormat;
    /** For rows that give no zone; by default the organization’s */
    timezone?: string;
    columns?: GameImportColumns;
    default_duration_min?: number;
    default_crew_role_ids?: string[];
    default_league_event?: string;
    /** Saved with the games */
    league_templates?: GameImportTemplate[];
};
export type GameImportRequest = {
    file: Blob;
    org_id: string;
    dry_run: 'true' | 'false';
    options?: GameImportOptions;
};
export type Assignment = {
    id: string;
    game_id: string;
    slot_index: number;
    officiating_role_id: string;
    role_name: string;
    user_id: string | null;
    /** Null while nobody is assigned */
    display_name: string | null;
    status: AssignmentStatus;
    status_before_removal: AssignmentStatus | null;
    org_id: string;
    /** False for a row that is sent only for its cancellation fee */
    is_current: boolean;
    removal_reason: RemovalReason | null;
    decline_reason: string | null;
    responded_at: string | null;
    worked: boolean;
    rate_cents_snapshot: number | null;
    /** The snapshot, or else the rate that accepting would fix */
    rate_cents: number;
    cancellation_fee_cents: number;
    /** The game’s start when it was canceled */
    canceled_starts_at: string | null;
    paid_stub_id: string | null;
    pay_status: PayStatus;
    /** Pending, and still open to Accept and Decline */
    can_answer: boolean;
    /** An accepted row can be declined before this instant */
    decline_deadline: string | null;
};
export type GameDetail = {
    id: string;
    org_id: string;
    starts_at: string;
    ends_at: string;
    duration_min: number;
    venue_name: string;
    venue_address: string;
    playing_field_name: string | null;
    league_event: string;
    home_team: string | null;
    away_team: string | null;
    game_number: string | null;
    notes: string | null;
    status: GameStatus;
    version: number;
    updated_at: string;
    /** Within 48 hours, with a declined or unfilled slot */
    is_flagged: boolean;
    /** Ended and not yet marked complete */
    needs_completion: boolean;
    assignments: Assignment[];
};
export type GameDetailPage = {
    items: GameDetail[];
    next_cursor: string | null;
};
export type CompleteGamesResult = {
    game_count: number;
    worked_count: number;
    /** The worked assignments that are still pending */
    unconfirmed_count: number;
};
export type Substitute = {
    /** The current row of the slot */
    assignment_id: string;
    /** The official who worked the slot; their row is marked as worked */
    user_id: string;
};
export type GameCompletion = {
    game_id: string;
    worked_assignment_ids: string[];
    substitutes?: Substitute[];
    version?: number;
};
export type CompleteGamesRequest = {
    org_id: string;
    games: GameCompletion[];
};
export type CompleteGameRequest = {
    worked_assignment_ids: string[];
    substitutes?: Substitute[];
    version?: number;
};
export type ConfirmAssignmentsResult = {
    confirmed_count: number;
};
export type ConfirmAssignmentsRequest = {
    org_id: string;
    assignment_ids: string[];
};
export type SlotInput = {
    /** The current row of an existing slot */
    assignment_id?: string | null;
    officiating_role_id: string;
    user_id?: string | null;
    /** Offers a declined slot to the same official again */
    ask_again?: boolean;
};
export type CreateGameRequest = {
    id?: string;
    org_id: string;
    starts_at: string;
    duration_min: number;
    venue_name: string;
    venue_address: string;
    league_event: string;
    playing_field_name?: string | null;
    home_team?: string | null;
    away_team?: string | null;
    game_number?: string | null;
    notes?: string | null;
    slots: SlotInput[];
};
export type GameDay = {
    date: string;
    /** Includes the canceled games */
    game_count: number;
    canceled_count: number;
    open_slot_count: number;
};
export type GameDays = {
    days: GameDay[];
};
export type VenueSuggestion = {
    name: string;
    address: string;
};
export type GameSuggestions = {
    venues: VenueSuggestion[];
    leagues: string[];
};
export type Overlap = {
    user_id: string;
    message: string;
    /** Null for another organization’s game, and for a second slot of the same game */
    other_game: {
        id: string;
        league_event: string;
        starts_at: string;
        ends_at: string;
    } | null;
};
export type Overlaps = {
    overlaps: Overlap[];
};
export type GameCount = {
    game_count: number;
};
export type VenueAddressChange = {
    org_id: string;
    venue_name: string;
    venue_address: string;
};
export type CancelGamesResult = {
    game_count: number;
    official_count: number;
    fee_total_cents: number;
};
export type CancelGamesRequest = {
    org_id: string;
    game_ids?: string[];
    /** Selects the scheduled games of this day, in place of game_ids */
    date?: string;
    /** Narrows date to one venue */
    venue_name?: string;
    excluded_game_ids?: string[];
    fee_percent?: 0 | 50 | 100;
    /** Returns the counts and cancels nothing */
    dry_run?: boolean;
};
export type UpdateGameRequest = {
    version: number;
    reconfirm?: boolean;
    starts_at: string;
    duration_min: number;
    venue_name: string;
    venue_address: string;
    league_event: string;
    playing_field_name?: string | null;
    home_team?: string | null;
    away_team?: string | null;
    game_number?: string | null;
    notes?: string | null;
    slots: SlotInput[];
};
export type CancelGameRequest = {
    fee_percent?: 0 | 50 | 100;
};
export type RefusedAssignment = {
    id: string;
    code: ErrorCode;
    message: string;
    details?: {
        fields?: {
            field: string;
            message: string;
        }[];
        /** The slots of a proposal that can no longer be applied */
        assignment_ids?: string[];
        /** With code_invalid */
        attempts_left?: number;
        /** With last_assigner */
        org_id?: string;
        /** With game_changed from an accept: the current value */
        starts_at?: string;
        /** With game_changed from an accept: the current value */
        venue_name?: string;
        /** With game_changed from an accept: the current value */
        rate_cents?: number;
        /** Why an import was refused, such as columns_missing or row_count */
        cause?: string;
        questions?: ImportQuestion[];
        headers?: ImportHeader[];
        header_row_number?: number;
        /** The column index found for each field */
        columns?: {
            [key: string]: number | null;
        };
        missing_fields?: string[];
        [key: string]: unknown;
    };
};
export type AcceptAssignmentsResult = {
    accepted_ids: string[];
    refused: RefusedAssignment[];
};
export type AcceptAssignmentsRequest = {
    assignments: {
        id: string;
        starts_at?: string;
        rate_cents?: number;
        venue_name?: string;
    }[];
};
export type AcceptAssignmentRequest = {
    starts_at?: string;
    rate_cents?: number;
    venue_name?: string;
};
export type DeclineAssignmentRequest = {
    reason?: string | null;
};
export type AssignSlotRequest = {
    /** Null clears the slot */
    user_id: string | null;
    /** Offers a declined slot to the same official again */
    ask_again?: boolean;
};
export type PayStubPage = {
    items: PayStub[];
    next_cursor: string | null;
};
export type PayStubDetail = {
    id: string;
    org_id: string;
    user_id: string;
    period_start: string;
    period_end: string;
    status: PayStubStatus;
    version: number;
    issued_at: string | null;
    gross_cents: number;
    deductions_cents: number;
    net_cents: number;
    game_count: number;
    official_name: string;
    organization_name: string;
    currency: string;
    lines: PayLine[];
};
export type PayLineInput = {
    kind: PayLineKind;
    label: string;
    amount_cents: number;
    assignment_id?: string | null;
};
export type CreateStubRequest = {
    id?: string;
    org_id: string;
    user_id: string;
    period_start: string;
    period_end: string;
    lines: PayLineInput[];
};
export type PayLineContent = {
    assignment_id: string | null;
    kind: PayLineKind;
    label: string;
    amount_cents: number;
    game_date: string | null;
    role_name: string | null;
};
export type UnpaidSummary = {
    game_count: number;
    amount_cents: number;
    earliest_date: string | null;
};
export type StubPreview = {
    user_id: string;
    official_name: string;
    period_start: string;
    period_end: string;
    lines: PayLineContent[];
    unpaid_before_period: UnpaidSummary;
    draft: PayStubDetail | null;
};
export type UpdateStubRequest = {
    version: number;
    period_start: string;
    period_end: string;
    lines: PayLineInput[];
};
export type IssueStubRequest = {
    version?: number;
};
export type PayrollSummary = {
    currency: string;
    /** The date of the earliest unpaid game, or period_end without one */
    period_start: string;
    period_end: string;
    /** Unpaid base pay and cancellation fees */
    owed_cents: number;
    official_count: number;
    game_count: number;
    draft_count: number;
    unconfirmed_count: number;
    needs_completion_count: number;
};
export type PayrollRow = {
    user_id: string;
    official_name: string;
    is_active: boolean;
    game_count: number;
    owed_cents: number;
    /** The part of owed_cents that is cancellation fees */
    cancellation_fee_cents: number;
    draft_id: string | null;
    draft_net_cents: number | null;
};
export type PayrollRowPage = {
    items: PayrollRow[];
    next_cursor: string | null;
};
export type UnconfirmedAssignment = {
    assignment_id: string;
    game_id: string;
    user_id: string;
    official_name: string;
    starts_at: string;
    league_event: string;
    role_name: string;
    /** The rate that confirming would fix */
    rate_cents: number;
};
export type UnconfirmedAssignmentPage = {
    items: UnconfirmedAssignment[];
    next_cursor: string | null;
};
export type StubProblem = {
    code: ErrorCode;
    message: string;
};
export type PayRunDraft = {
    id: string;
    org_id: string;
    user_id: string;
    period_start: string;
    period_end: string;
    status: PayStubStatus;
    version: number;
    issued_at: string | null;
    gross_cents: number;
    deductions_cents: number;
    net_cents: number;
    game_count: number;
    official_name: string;
    organization_name: string;
    currency: string;
    fees_cents: number;
    problem: StubProblem | null;
};
export type PayRun = {
    currency: string;
    period_end: string;
    ready_count: number;
    ready_net_cents: number;
    drafts: PayRunDraft[];
};
export type DraftPayRunRequest = {
    org_id: string;
    period_start?: string;
    period_end?: string;
};
export type RejectedStub = {
    stub_id: string;
    official_name: string | null;
    problem: StubProblem;
};
export type PayRunResult = {
    issued_net_cents: number;
    issued: PayStub[];
    rejected: RejectedStub[];
};
export type IssuePayRunRequest = {
    org_id: string;
    stubs: {
        id: string;
        version: number;
    }[];
};
export type WeeklyRepeat = {
    timezone: string;
    last_date: string | null;
};
export type CoveredGame = {
    id: string;
    starts_at: string;
    ends_at: string;
    league_event: string;
    home_team: string | null;
    away_team: string | null;
    venue_name: string;
    playing_field_name: string | null;
    assignment_id: string;
    org_id: string;
    timezone: string;
};
export type AvailabilityBlock = {
    id: string;
    starts_at: string;
    ends_at: string;
    weekly: WeeklyRepeat | null;
    /** Upcoming accepted games in the block. They stay accepted. */
    covered_games: CoveredGame[];
};
export type AvailabilityBlockPage = {
    items: AvailabilityBlock[];
    next_cursor: string | null;
};
export type WeeklyRepeatInput = {
    timezone: string;
    last_date?: string | null;
};
export type CreateAvailabilityBlockRequest = {
    id?: string;
    starts_at: string;
    ends_at: string;
    weekly?: WeeklyRepeatInput | null;
};
export type BlockOccurrence = {
    block_id: string;
    starts_at: string;
    ends_at: string;
    is_weekly: boolean;
};
export type BlockOccurrenceList = {
    items: BlockOccurrence[];
};
export type ClearBlockedRangeRequest = {
    starts_at: string;
    ends_at: string;
};
export type CandidateStatus = 'available' | 'warning' | 'forbidden';
export type ConflictCode =
    'in_crew' | 'overlap' | 'booked_elsewhere' | 'declined' | 'blocked' | 'not_qualified' | 'daily_limit' | 'travel_time';
export type GameLabel = {
    id: string;
    starts_at: string;
    ends_at: string;
    league_event: string;
    home_team: string | null;
    away_team: string | null;
    venue_name: string;
    playing_field_name: string | null;
};
export type QualificationKind = 'role' | 'league' | 'venue';
export type CandidateConflict = {
    code: ConflictCode;
    game?: GameLabel;
    is_all_day?: boolean;
    qualification?: QualificationKind;
    max_games_per_day?: number;
};
export type OfficialCandidate = {
    user_id: string;
    display_name: string;
    status: CandidateStatus;
    reason: CandidateConflict | null;
    /** Other games in this organization from Monday to Sunday. */
    week_game_count: number;
    /** The nearest game at the venue that day. */
    same_venue_game: GameLabel | null;
};
export type OfficialCandidatePage = {
    items: OfficialCandidate[];
    next_cursor: string | null;
};
export type ProposedSlot = {
    assignment_id: string;
    game_id: string;
    game_version: number;
    slot_index: number;
    officiating_role_id: string;
    role_name: string;
    user_id: string;
    display_name: string;
};
export type UnfilledReason = 'no_officials' | 'none_qualified' | 'none_available';
export type ConflictCount = {
    code: ConflictCode;
    official_count: number;
};
export type UnfilledSlot = {
    assignment_id: string;
    game_id: string;
    game_version: number;
    slot_index: number;
    officiating_role_id: string;
    role_name: string;
    reason: UnfilledReason;
    /** What rules out the qualified officials, most first. */
    conflict_counts: ConflictCount[];
};
export type OfficialLoad = {
    user_id: string;
    display_name: string;
    /** Games that the official already has in the date range. */
    assigned_count: number;
    proposed_count: number;
};
export type AssignmentProposal = {
    proposals: ProposedSlot[];
    unfilled: UnfilledSlot[];
    games: GameLabel[];
    loads: OfficialLoad[];
};
export type AssignmentProposalRequest = {
    org_id: string;
    start_date: string;
    end_date: string;
};
export type AppliedProposal = {
    assigned_count: number;
    official_count: number;
};
export type ProposalRow = {
    assignment_id: string;
    user_id: string;
    /** As proposed. A mismatch is game_changed. */
    game_version?: number;
    /** For a row changed by hand. An overlap is still refused. */
    override_warnings?: boolean;
};
export type ApplyProposalRequest = {
    org_id: string;
    proposals: ProposalRow[];
};
export type ReminderResult = {
    reminded_count: number;
    /** Officials skipped because they have had that day’s reminder. */
    already_reminded_count: number;
    /** Set at night, when reminders wait until 07:00. */
    deferred_until: string | null;
};
export type RemindPendingRequest = {
    org_id: string;
};
export const {
    useGetHealthQuery,
    useLazyGetHealthQuery,
    useGetSyncQuery,
    useLazyGetSyncQuery,
    useRequestCodeMutation,
    useVerifyCodeMutation,
    useSignOutMutation,
    useUpdateMeMutation,
    useDeleteAccountMutation,
    useRegisterPushTokenMutation,
    useClearPushTokenMutation,
    useCreateCalendarFeedMutation,
    useDeleteCalendarFeedMutation,
    useGetCalendarFeedQuery,
    useLazyGetCalendarFeedQuery,
    useCreateOrganizationMutation,
    useGetOrganizationQuery,
    useLazyGetOrganizationQuery,
    useUpdateOrganizationMutation,
    useImportRosterFileMutation,
    useImportRosterTextMutation,
    useListMembershipsQuery,
    useLazyListMembershipsQuery,
    useInviteMemberMutation,
    useUpdateMembershipsMutation,
    useGetMembershipQuery,
    useLazyGetMembershipQuery,
    useUpdateMembershipMutation,
    useResendInviteMutation,
    useRevokeMembershipMutation,
    useAcceptInviteMutation,
    useDeclineInviteMutation,
    useLeaveMembershipMutation,
    useListOfficiatingRolesQuery,
    useLazyListOfficiatingRolesQuery,
    useCreateOfficiatingRoleMutation,
    useUpdateOfficiatingRoleMutation,
    useRemoveOfficiatingRoleMutation,
    useListLeagueTemplatesQuery,
    useLazyListLeagueTemplatesQuery,
    useCreateLeagueTemplateMutation,
    useUpdateLeagueTemplateMutation,
    useDeleteLeagueTemplateMutation,
    useApplyLeagueTemplateMutation,
    useGetDashboardQuery,
    useLazyGetDashboardQuery,
    useImportGamesMutation,
    useGetExampleScheduleQuery,
    useLazyGetExampleScheduleQuery,
    useExportGamesQuery,
    useLazyExportGamesQuery,
    useListGamesNeedingCompletionQuery,
    useLazyListGamesNeedingCompletionQuery,
    useCompleteGamesMutation,
    useCompleteGameMutation,
    useConfirmAssignmentsMutation,
    useListGamesQuery,
    useLazyListGamesQuery,
    useCreateGameMutation,
    useListGameDaysQuery,
    useLazyListGameDaysQuery,
    useGetGameSuggestionsQuery,
    useLazyGetGameSuggestionsQuery,
    usePreviewOverlapsQuery,
    useLazyPreviewOverlapsQuery,
    usePreviewVenueAddressQuery,
    useLazyPreviewVenueAddressQuery,
    useApplyVenueAddressMutation,
    useCancelGamesMutation,
    useGetGameQuery,
    useLazyGetGameQuery,
    useUpdateGameMutation,
    useCancelGameMutation,
    useAcceptAssignmentsMutation,
    useAcceptAssignmentMutation,
    useDeclineAssignmentMutation,
    useAssignSlotMutation,
    useListStubsQuery,
    useLazyListStubsQuery,
    useCreateStubMutation,
    useListOwnStubsQuery,
    useLazyListOwnStubsQuery,
    usePreviewStubQuery,
    useLazyPreviewStubQuery,
    useGetStubQuery,
    useLazyGetStubQuery,
    useUpdateStubMutation,
    useDeleteStubMutation,
    useIssueStubMutation,
    useGetPayrollQuery,
    useLazyGetPayrollQuery,
    useListPayrollOfficialsQuery,
    useLazyListPayrollOfficialsQuery,
    useListUnconfirmedAssignmentsQuery,
    useLazyListUnconfirmedAssignmentsQuery,
    useDraftPayRunMutation,
    useGetPayRunQuery,
    useLazyGetPayRunQuery,
    useIssuePayRunMutation,
    useExportStubsQuery,
    useLazyExportStubsQuery,
    useExportYearTotalsQuery,
    useLazyExportYearTotalsQuery,
    useListAvailabilityBlocksQuery,
    useLazyListAvailabilityBlocksQuery,
    useCreateAvailabilityBlockMutation,
    useListBlockOccurrencesQuery,
    useLazyListBlockOccurrencesQuery,
    useClearBlockedRangeMutation,
    useDeleteAvailabilityBlockMutation,
    useListOfficialCandidatesQuery,
    useLazyListOfficialCandidatesQuery,
    useCreateAssignmentProposalMutation,
    useApplyAssignmentProposalMutation,
    useRemindPendingOfficialsMutation,
} = injectedRtkApi;
