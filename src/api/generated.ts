import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
      providesTags: ['ServerData'],
    }),
    getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
      query: () => ({url: `/ready`}),
      providesTags: ['ServerData'],
    }),
    listExpenses: build.query<ListExpensesApiResponse, ListExpensesApiArg>({
      query: queryArg => ({
        url: `/expenses`,
        params: {
          status: queryArg.status,
          member: queryArg.member,
          site: queryArg.site,
          category: queryArg.category,
          from: queryArg['from'],
          to: queryArg.to,
          sort: queryArg.sort,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createExpense: build.mutation<
      CreateExpenseApiResponse,
      CreateExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses`,
        method: 'POST',
        body: queryArg.expenseCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    submitExpense: build.mutation<
      SubmitExpenseApiResponse,
      SubmitExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/submit`,
        method: 'POST',
        body: queryArg.expenseSubmission,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getExpense: build.query<GetExpenseApiResponse, GetExpenseApiArg>({
      query: queryArg => ({url: `/expenses/${queryArg.expenseId}`}),
      providesTags: ['ServerData'],
    }),
    updateExpense: build.mutation<
      UpdateExpenseApiResponse,
      UpdateExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}`,
        method: 'PUT',
        body: queryArg.expenseUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    approveExpense: build.mutation<
      ApproveExpenseApiResponse,
      ApproveExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/approve`,
        method: 'POST',
        body: queryArg.expenseVersion,
      }),
      invalidatesTags: ['ServerData'],
    }),
    rejectExpense: build.mutation<
      RejectExpenseApiResponse,
      RejectExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/reject`,
        method: 'POST',
        body: queryArg.expenseRejection,
      }),
      invalidatesTags: ['ServerData'],
    }),
    reopenExpense: build.mutation<
      ReopenExpenseApiResponse,
      ReopenExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/reopen`,
        method: 'POST',
        body: queryArg.expenseVersion,
      }),
      invalidatesTags: ['ServerData'],
    }),
    withdrawExpense: build.mutation<
      WithdrawExpenseApiResponse,
      WithdrawExpenseApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/withdraw`,
        method: 'POST',
        body: queryArg.expenseVersion,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listExpenseHistory: build.query<
      ListExpenseHistoryApiResponse,
      ListExpenseHistoryApiArg
    >({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/history`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    approveExpenses: build.mutation<
      ApproveExpensesApiResponse,
      ApproveExpensesApiArg
    >({
      query: queryArg => ({
        url: `/expense-approvals`,
        method: 'POST',
        body: queryArg.bulkApproval,
      }),
      invalidatesTags: ['ServerData'],
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: queryArg => ({
        url: `/expenses/${queryArg.expenseId}/photos`,
        method: 'POST',
        body: queryArg.bodyUploadPhoto,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${queryArg.photoId}`,
        params: {
          size: queryArg.size,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listCashAssignments: build.query<
      ListCashAssignmentsApiResponse,
      ListCashAssignmentsApiArg
    >({
      query: queryArg => ({
        url: `/cash-assignments`,
        params: {
          member: queryArg.member,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createCashAssignment: build.mutation<
      CreateCashAssignmentApiResponse,
      CreateCashAssignmentApiArg
    >({
      query: queryArg => ({
        url: `/cash-assignments`,
        method: 'POST',
        body: queryArg.cashAssignmentCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    createCashReturn: build.mutation<
      CreateCashReturnApiResponse,
      CreateCashReturnApiArg
    >({
      query: queryArg => ({
        url: `/cash-returns`,
        method: 'POST',
        body: queryArg.cashReturnCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getCashAssignment: build.query<
      GetCashAssignmentApiResponse,
      GetCashAssignmentApiArg
    >({
      query: queryArg => ({
        url: `/cash-assignments/${queryArg.cashAssignmentId}`,
      }),
      providesTags: ['ServerData'],
    }),
    correctCashAssignment: build.mutation<
      CorrectCashAssignmentApiResponse,
      CorrectCashAssignmentApiArg
    >({
      query: queryArg => ({
        url: `/cash-assignments/${queryArg.cashAssignmentId}/correct`,
        method: 'POST',
        body: queryArg.cashCorrectionCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    confirmCashAssignment: build.mutation<
      ConfirmCashAssignmentApiResponse,
      ConfirmCashAssignmentApiArg
    >({
      query: queryArg => ({
        url: `/cash-assignments/${queryArg.cashAssignmentId}/confirm`,
        method: 'POST',
        body: queryArg.cashConfirmation,
      }),
      invalidatesTags: ['ServerData'],
    }),
    createCashRequest: build.mutation<
      CreateCashRequestApiResponse,
      CreateCashRequestApiArg
    >({
      query: queryArg => ({
        url: `/cash-requests`,
        method: 'POST',
        body: queryArg.cashRequestCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    declineCashRequest: build.mutation<
      DeclineCashRequestApiResponse,
      DeclineCashRequestApiArg
    >({
      query: queryArg => ({
        url: `/cash-requests/${queryArg.cashRequestId}/decline`,
        method: 'POST',
      }),
      invalidatesTags: ['ServerData'],
    }),
    cancelCashRequest: build.mutation<
      CancelCashRequestApiResponse,
      CancelCashRequestApiArg
    >({
      query: queryArg => ({
        url: `/cash-requests/${queryArg.cashRequestId}/cancel`,
        method: 'POST',
      }),
      invalidatesTags: ['ServerData'],
    }),
    listMemberTimeline: build.query<
      ListMemberTimelineApiResponse,
      ListMemberTimelineApiArg
    >({
      query: queryArg => ({
        url: `/members/${queryArg.memberId}/timeline`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listDayTimeline: build.query<
      ListDayTimelineApiResponse,
      ListDayTimelineApiArg
    >({
      query: queryArg => ({
        url: `/timeline`,
        params: {
          date: queryArg.date,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
      query: queryArg => ({
        url: `/members`,
        params: {
          role: queryArg.role,
          search: queryArg.search,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createMember: build.mutation<CreateMemberApiResponse, CreateMemberApiArg>({
      query: queryArg => ({
        url: `/members`,
        method: 'POST',
        body: queryArg.memberCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getMember: build.query<GetMemberApiResponse, GetMemberApiArg>({
      query: queryArg => ({url: `/members/${queryArg.memberId}`}),
      providesTags: ['ServerData'],
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: queryArg => ({
        url: `/members/${queryArg.memberId}`,
        method: 'PATCH',
        body: queryArg.memberUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    deleteMember: build.mutation<DeleteMemberApiResponse, DeleteMemberApiArg>({
      query: queryArg => ({
        url: `/members/${queryArg.memberId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
    resendInvite: build.mutation<ResendInviteApiResponse, ResendInviteApiArg>({
      query: queryArg => ({
        url: `/members/${queryArg.memberId}/invite`,
        method: 'POST',
      }),
      invalidatesTags: ['ServerData'],
    }),
    updateMembership: build.mutation<
      UpdateMembershipApiResponse,
      UpdateMembershipApiArg
    >({
      query: queryArg => ({
        url: `/membership`,
        method: 'PATCH',
        body: queryArg.membershipUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    createOrganization: build.mutation<
      CreateOrganizationApiResponse,
      CreateOrganizationApiArg
    >({
      query: queryArg => ({
        url: `/organizations`,
        method: 'POST',
        body: queryArg.organizationCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getOrganization: build.query<
      GetOrganizationApiResponse,
      GetOrganizationApiArg
    >({
      query: () => ({url: `/organization`}),
      providesTags: ['ServerData'],
    }),
    updateOrganization: build.mutation<
      UpdateOrganizationApiResponse,
      UpdateOrganizationApiArg
    >({
      query: queryArg => ({
        url: `/organization`,
        method: 'PATCH',
        body: queryArg.organizationUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getAdminDashboard: build.query<
      GetAdminDashboardApiResponse,
      GetAdminDashboardApiArg
    >({
      query: () => ({url: `/dashboard`}),
      providesTags: ['ServerData'],
    }),
    getEmployeeDashboard: build.query<
      GetEmployeeDashboardApiResponse,
      GetEmployeeDashboardApiArg
    >({
      query: () => ({url: `/dashboard/employee`}),
      providesTags: ['ServerData'],
    }),
    requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
      query: queryArg => ({
        url: `/auth/request`,
        method: 'POST',
        body: queryArg.codeRequest,
      }),
      invalidatesTags: ['ServerData'],
    }),
    verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
      query: queryArg => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.codeVerification,
      }),
      invalidatesTags: ['ServerData'],
    }),
    revokeSession: build.mutation<
      RevokeSessionApiResponse,
      RevokeSessionApiArg
    >({
      query: () => ({url: `/auth/logout`, method: 'POST'}),
      invalidatesTags: ['ServerData'],
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/me`}),
      providesTags: ['ServerData', 'Account'],
    }),
    updateAccount: build.mutation<
      UpdateAccountApiResponse,
      UpdateAccountApiArg
    >({
      query: queryArg => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.accountUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: queryArg => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    markNotificationsRead: build.mutation<
      MarkNotificationsReadApiResponse,
      MarkNotificationsReadApiArg
    >({
      query: queryArg => ({
        url: `/notifications/read`,
        method: 'POST',
        body: queryArg.notificationsRead,
      }),
      invalidatesTags: ['ServerData'],
    }),
    registerDevice: build.mutation<
      RegisterDeviceApiResponse,
      RegisterDeviceApiArg
    >({
      query: queryArg => ({
        url: `/devices`,
        method: 'POST',
        body: queryArg.deviceRegistration,
      }),
      invalidatesTags: ['ServerData'],
    }),
    listSites: build.query<ListSitesApiResponse, ListSitesApiArg>({
      query: queryArg => ({
        url: `/sites`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createSite: build.mutation<CreateSiteApiResponse, CreateSiteApiArg>({
      query: queryArg => ({
        url: `/sites`,
        method: 'POST',
        body: queryArg.siteCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    updateSite: build.mutation<UpdateSiteApiResponse, UpdateSiteApiArg>({
      query: queryArg => ({
        url: `/sites/${queryArg.siteId}`,
        method: 'PATCH',
        body: queryArg.siteUpdate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: queryArg => ({
        url: `/reports`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          member: queryArg.member,
          site: queryArg.site,
          status: queryArg.status,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportWorkbook: build.query<
      ExportWorkbookApiResponse,
      ExportWorkbookApiArg
    >({
      query: queryArg => ({
        url: `/reports/export`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          member: queryArg.member,
          site: queryArg.site,
          status: queryArg.status,
        },
      }),
      providesTags: ['ServerData'],
    }),
    exportBills: build.query<ExportBillsApiResponse, ExportBillsApiArg>({
      query: queryArg => ({
        url: `/reports/bills`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          member: queryArg.member,
          site: queryArg.site,
          status: queryArg.status,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
      query: queryArg => ({
        url: `/reports/statement`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
          member: queryArg.member,
        },
      }),
      providesTags: ['ServerData'],
    }),
    getCalendar: build.query<GetCalendarApiResponse, GetCalendarApiArg>({
      query: queryArg => ({
        url: `/reports/calendar`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
      providesTags: ['ServerData'],
    }),
    verifySubscription: build.mutation<
      VerifySubscriptionApiResponse,
      VerifySubscriptionApiArg
    >({
      query: queryArg => ({
        url: `/subscriptions/verify`,
        method: 'POST',
        body: queryArg.receiptVerification,
      }),
      invalidatesTags: ['ServerData'],
    }),
    getOperatorContact: build.query<
      GetOperatorContactApiResponse,
      GetOperatorContactApiArg
    >({
      query: () => ({url: `/operator-contact`}),
      providesTags: ['ServerData'],
    }),
    listDeletionRequests: build.query<
      ListDeletionRequestsApiResponse,
      ListDeletionRequestsApiArg
    >({
      query: queryArg => ({
        url: `/deletion-requests`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
      providesTags: ['ServerData'],
    }),
    createDeletionRequest: build.mutation<
      CreateDeletionRequestApiResponse,
      CreateDeletionRequestApiArg
    >({
      query: queryArg => ({
        url: `/deletion-requests`,
        method: 'POST',
        body: queryArg.deletionRequestCreate,
      }),
      invalidatesTags: ['ServerData'],
    }),
    cancelDeletionRequest: build.mutation<
      CancelDeletionRequestApiResponse,
      CancelDeletionRequestApiArg
    >({
      query: queryArg => ({
        url: `/deletion-requests/${queryArg.deletionRequestId}`,
        method: 'DELETE',
      }),
      invalidatesTags: ['ServerData'],
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthResponse;
export type GetReadinessApiArg = void;
export type ListExpensesApiResponse =
  /** status 200 Successful Response */ PageExpenseListItem;
export type ListExpensesApiArg = {
  status?: ExpenseStatus[] | null;
  member?: string | null;
  site?: string | null;
  category?: Category | null;
  from?: string | null;
  to?: string | null;
  sort?: ExpenseSort;
  cursor?: string | null;
  limit?: number;
};
export type CreateExpenseApiResponse =
  /** status 201 Successful Response */ ExpenseDraftResponse;
export type CreateExpenseApiArg = {
  expenseCreate: ExpenseCreate;
};
export type SubmitExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type SubmitExpenseApiArg = {
  expenseId: string;
  expenseSubmission: ExpenseSubmission;
};
export type GetExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseDetailResponse;
export type GetExpenseApiArg = {
  expenseId: string;
};
export type UpdateExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type UpdateExpenseApiArg = {
  expenseId: string;
  expenseUpdate: ExpenseUpdate;
};
export type ApproveExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type ApproveExpenseApiArg = {
  expenseId: string;
  expenseVersion: ExpenseVersion;
};
export type RejectExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type RejectExpenseApiArg = {
  expenseId: string;
  expenseRejection: ExpenseRejection;
};
export type ReopenExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type ReopenExpenseApiArg = {
  expenseId: string;
  expenseVersion: ExpenseVersion;
};
export type WithdrawExpenseApiResponse =
  /** status 200 Successful Response */ ExpenseWriteResponse;
export type WithdrawExpenseApiArg = {
  expenseId: string;
  expenseVersion: ExpenseVersion;
};
export type ListExpenseHistoryApiResponse =
  /** status 200 Successful Response */ PageExpenseEventResponse;
export type ListExpenseHistoryApiArg = {
  expenseId: string;
  cursor?: string | null;
  limit?: number;
};
export type ApproveExpensesApiResponse =
  /** status 200 Successful Response */ BulkApprovalResponse;
export type ApproveExpensesApiArg = {
  bulkApproval: BulkApproval;
};
export type UploadPhotoApiResponse =
  /** status 201 Successful Response */ PhotoResponse;
export type UploadPhotoApiArg = {
  expenseId: string;
  bodyUploadPhoto: BodyUploadPhoto;
};
export type GetPhotoApiResponse = /** status 200 Successful Response */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
  size?: PhotoSize;
};
export type ListCashAssignmentsApiResponse =
  /** status 200 Successful Response */ PageCashAssignmentResponse;
export type ListCashAssignmentsApiArg = {
  member?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateCashAssignmentApiResponse =
  /** status 201 Successful Response */ CashAssignmentResponse;
export type CreateCashAssignmentApiArg = {
  cashAssignmentCreate: CashAssignmentCreate;
};
export type CreateCashReturnApiResponse =
  /** status 201 Successful Response */ CashAssignmentResponse;
export type CreateCashReturnApiArg = {
  cashReturnCreate: CashReturnCreate;
};
export type GetCashAssignmentApiResponse =
  /** status 200 Successful Response */ CashAssignmentDetailResponse;
export type GetCashAssignmentApiArg = {
  cashAssignmentId: string;
};
export type CorrectCashAssignmentApiResponse =
  /** status 200 Successful Response */ CashAssignmentDetailResponse;
export type CorrectCashAssignmentApiArg = {
  cashAssignmentId: string;
  cashCorrectionCreate: CashCorrectionCreate;
};
export type ConfirmCashAssignmentApiResponse =
  /** status 200 Successful Response */ CashAssignmentDetailResponse;
export type ConfirmCashAssignmentApiArg = {
  cashAssignmentId: string;
  cashConfirmation: CashConfirmation;
};
export type CreateCashRequestApiResponse =
  /** status 201 Successful Response */ CashRequestResponse;
export type CreateCashRequestApiArg = {
  cashRequestCreate: CashRequestCreate;
};
export type DeclineCashRequestApiResponse =
  /** status 200 Successful Response */ CashRequestResponse;
export type DeclineCashRequestApiArg = {
  cashRequestId: string;
};
export type CancelCashRequestApiResponse =
  /** status 200 Successful Response */ CashRequestResponse;
export type CancelCashRequestApiArg = {
  cashRequestId: string;
};
export type ListMemberTimelineApiResponse =
  /** status 200 Successful Response */ PageUnionExpenseEntryCashEntry;
export type ListMemberTimelineApiArg = {
  memberId: string;
  from?: string | null;
  to?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type ListDayTimelineApiResponse =
  /** status 200 Successful Response */ PageUnionExpenseEntryCashEntry;
export type ListDayTimelineApiArg = {
  date: string;
  cursor?: string | null;
  limit?: number;
};
export type ListMembersApiResponse =
  /** status 200 Successful Response */ PageMemberResponse;
export type ListMembersApiArg = {
  role?: Role | null;
  search?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateMemberApiResponse =
  /** status 201 Successful Response */ MemberDetailResponse;
export type CreateMemberApiArg = {
  memberCreate: MemberCreate;
};
export type GetMemberApiResponse =
  /** status 200 Successful Response */ MemberDetailResponse;
export type GetMemberApiArg = {
  memberId: string;
};
export type UpdateMemberApiResponse =
  /** status 200 Successful Response */ MemberDetailResponse;
export type UpdateMemberApiArg = {
  memberId: string;
  memberUpdate: MemberUpdate;
};
export type DeleteMemberApiResponse = unknown;
export type DeleteMemberApiArg = {
  memberId: string;
};
export type ResendInviteApiResponse = unknown;
export type ResendInviteApiArg = {
  memberId: string;
};
export type UpdateMembershipApiResponse = unknown;
export type UpdateMembershipApiArg = {
  membershipUpdate: MembershipUpdate;
};
export type CreateOrganizationApiResponse =
  /** status 201 Successful Response */ OrganizationResponse;
export type CreateOrganizationApiArg = {
  organizationCreate: OrganizationCreate;
};
export type GetOrganizationApiResponse =
  /** status 200 Successful Response */ OrganizationResponse;
export type GetOrganizationApiArg = void;
export type UpdateOrganizationApiResponse =
  /** status 200 Successful Response */ OrganizationResponse;
export type UpdateOrganizationApiArg = {
  organizationUpdate: OrganizationUpdate;
};
export type GetAdminDashboardApiResponse =
  /** status 200 Successful Response */ AdminDashboardResponse;
export type GetAdminDashboardApiArg = void;
export type GetEmployeeDashboardApiResponse =
  /** status 200 Successful Response */ EmployeeDashboardResponse;
export type GetEmployeeDashboardApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SessionResponse;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type GetAccountApiResponse =
  /** status 200 Successful Response */ AccountResponse;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ AccountResponse;
export type UpdateAccountApiArg = {
  accountUpdate: AccountUpdate;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ PageNotificationResponse;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkNotificationsReadApiResponse =
  /** status 200 Successful Response */ UnreadCountResponse;
export type MarkNotificationsReadApiArg = {
  notificationsRead: NotificationsRead;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceRegistration: DeviceRegistration;
};
export type ListSitesApiResponse =
  /** status 200 Successful Response */ PageSiteResponse;
export type ListSitesApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateSiteApiResponse =
  /** status 201 Successful Response */ SiteResponse;
export type CreateSiteApiArg = {
  siteCreate: SiteCreate;
};
export type UpdateSiteApiResponse =
  /** status 200 Successful Response */ SiteResponse;
export type UpdateSiteApiArg = {
  siteId: string;
  siteUpdate: SiteUpdate;
};
export type GetReportApiResponse =
  /** status 200 Successful Response */ ReportResponse;
export type GetReportApiArg = {
  from: string;
  to: string;
  member?: string | null;
  site?: string | null;
  status?: ExpenseStatus[] | null;
};
export type ExportWorkbookApiResponse =
  /** status 200 Successful Response */ Blob;
export type ExportWorkbookApiArg = {
  from: string;
  to: string;
  member?: string | null;
  site?: string | null;
  status?: ExpenseStatus[] | null;
};
export type ExportBillsApiResponse = /** status 200 Successful Response */ Blob;
export type ExportBillsApiArg = {
  from: string;
  to: string;
  member?: string | null;
  site?: string | null;
  status?: ExpenseStatus[] | null;
};
export type GetStatementApiResponse =
  /** status 200 Successful Response */ StatementResponse;
export type GetStatementApiArg = {
  from: string;
  to: string;
  member?: string | null;
};
export type GetCalendarApiResponse =
  /** status 200 Successful Response */ CalendarResponse;
export type GetCalendarApiArg = {
  from: string;
  to: string;
};
export type VerifySubscriptionApiResponse =
  /** status 200 Successful Response */ OrganizationResponse;
export type VerifySubscriptionApiArg = {
  receiptVerification: ReceiptVerification;
};
export type GetOperatorContactApiResponse =
  /** status 200 Successful Response */ OperatorContactResponse;
export type GetOperatorContactApiArg = void;
export type ListDeletionRequestsApiResponse =
  /** status 200 Successful Response */ PageDeletionRequestResponse;
export type ListDeletionRequestsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateDeletionRequestApiResponse =
  /** status 201 Successful Response */ DeletionRequestResponse;
export type CreateDeletionRequestApiArg = {
  deletionRequestCreate: DeletionRequestCreate;
};
export type CancelDeletionRequestApiResponse = unknown;
export type CancelDeletionRequestApiArg = {
  deletionRequestId: string;
};
export type HealthResponse = {
  status: 'ok';
};
export type FieldError = {
  field: string;
  code: string;
  detail: string;
};
export type ErrorResponse = {
  code: string;
  detail: string;
  field_errors?: FieldError[] | null;
};
export type Category =
  'travel' | 'materials' | 'food' | 'tools' | 'fuel' | 'other';
export type ExpenseStatus =
  'draft_local' | 'pending' | 'approved' | 'rejected' | 'withdrawn';
export type ExpenseListItem = {
  id: string;
  member_id: string;
  amount: string;
  category: Category;
  date: string;
  note: string;
  site_id: string | null;
  status: ExpenseStatus;
  reject_reason: string | null;
  version: number;
  member_name: string;
  site_name: string | null;
  cover_photo_id: string | null;
  is_possible_duplicate: boolean;
};
export type PageExpenseListItem = {
  items: ExpenseListItem[];
  next_cursor: string | null;
};
export type ExpenseSort = 'newest_date' | 'oldest_submission';
export type ExpenseDraftResponse = {
  id: string;
  member_id: string;
  amount: string;
  category: Category;
  date: string;
  note: string;
  site_id: string | null;
  status: ExpenseStatus;
  reject_reason: string | null;
  version: number;
  stored_photo_ids: string[];
};
export type ExpenseCreate = {
  amount: string;
  category: Category;
  date: string;
  note?: string;
  site_id?: string | null;
  id: string;
};
export type PhotoResponse = {
  id: string;
  blob_path: string;
  width: number;
  height: number;
};
export type ExpenseWriteResponse = {
  id: string;
  member_id: string;
  amount: string;
  category: Category;
  date: string;
  note: string;
  site_id: string | null;
  status: ExpenseStatus;
  reject_reason: string | null;
  version: number;
  photos: PhotoResponse[];
  reviewed_by: string | null;
  reviewed_at: string | null;
  created_at: string;
  updated_at: string;
};
export type ExpenseSubmission = {
  photo_ids: string[];
};
export type DuplicateResponse = {
  id: string;
  match: 'photo' | 'amount_and_date';
  member_name: string;
  amount: string;
  date: string;
  status: ExpenseStatus;
};
export type ExpenseDetailResponse = {
  id: string;
  member_id: string;
  amount: string;
  category: Category;
  date: string;
  note: string;
  site_id: string | null;
  status: ExpenseStatus;
  reject_reason: string | null;
  version: number;
  photos: PhotoResponse[];
  reviewed_by: string | null;
  reviewed_at: string | null;
  created_at: string;
  updated_at: string;
  member_name: string;
  member_balance: string;
  is_member_erased: boolean;
  site_name: string | null;
  edit_count: number;
  duplicates: DuplicateResponse[];
};
export type ExpenseUpdate = {
  version: number;
  amount: string;
  category: Category;
  date: string;
  note?: string;
  site_id?: string | null;
  photo_ids: string[];
};
export type ExpenseVersion = {
  version: number;
};
export type ExpenseRejection = {
  version: number;
  reason: string;
};
export type ExpenseAction =
  | 'submitted'
  | 'edited'
  | 'resubmitted'
  | 'approved'
  | 'rejected'
  | 'reopened'
  | 'withdrawn';
export type ExpenseChange = {
  field: 'amount' | 'category' | 'date' | 'note' | 'site' | 'photos';
  before: string | null;
  after: string | null;
};
export type ExpenseEventResponse = {
  id: string;
  action: ExpenseAction;
  actor_name: string;
  version: number;
  reason: string | null;
  changes: ExpenseChange[];
  created_at: string;
};
export type PageExpenseEventResponse = {
  items: ExpenseEventResponse[];
  next_cursor: string | null;
};
export type BulkApprovalOutcome =
  | 'approved'
  | 'version_conflict'
  | 'possible_duplicate'
  | 'not_pending'
  | 'not_found';
export type BulkApprovalResult = {
  id: string;
  outcome: BulkApprovalOutcome;
};
export type BulkApprovalResponse = {
  items: BulkApprovalResult[];
};
export type BulkApprovalItem = {
  version: number;
  id: string;
};
export type BulkApproval = {
  items: BulkApprovalItem[];
};
export type BodyUploadPhoto = {
  file: Blob;
  id?: string | null;
};
export type PhotoSize = 'full' | 'thumbnail';
export type CashKind = 'assignment' | 'return';
export type CashAssignmentResponse = {
  id: string;
  member_id: string;
  member_name: string;
  kind: CashKind;
  amount: string;
  original_amount: string;
  date: string;
  note: string;
  confirmed_at: string | null;
  created_at: string;
};
export type PageCashAssignmentResponse = {
  items: CashAssignmentResponse[];
  next_cursor: string | null;
};
export type CashAssignmentCreate = {
  id: string;
  member_id: string;
  amount: string;
  date: string;
  note?: string;
  cash_request_id?: string | null;
};
export type CashReturnCreate = {
  id: string;
  member_id: string;
  amount: string;
  date: string;
  note?: string;
};
export type CashCorrectionResponse = {
  id: string;
  previous_amount: string;
  amount: string;
  reason: string;
  created_by_name: string;
  created_at: string;
};
export type CashAssignmentDetailResponse = {
  id: string;
  member_id: string;
  member_name: string;
  kind: CashKind;
  amount: string;
  original_amount: string;
  date: string;
  note: string;
  confirmed_at: string | null;
  created_at: string;
  created_by: string;
  created_by_name: string;
  member_balance: string;
  corrections: CashCorrectionResponse[];
};
export type CashCorrectionCreate = {
  id: string;
  amount: string;
  expected_amount: string;
  reason: string;
};
export type CashConfirmation = {
  expected_amount: string;
};
export type CashRequestStatus = 'open' | 'fulfilled' | 'declined' | 'cancelled';
export type CashRequestResponse = {
  id: string;
  member_id: string;
  amount: string;
  note: string;
  status: CashRequestStatus;
  created_at: string;
};
export type CashRequestCreate = {
  id: string;
  amount: string;
  note?: string;
};
export type ExpenseEntry = {
  id: string;
  member_id: string;
  amount: string;
  category: Category;
  date: string;
  note: string;
  site_id: string | null;
  status: ExpenseStatus;
  reject_reason: string | null;
  version: number;
  member_name: string;
  site_name: string | null;
  cover_photo_id: string | null;
  is_possible_duplicate: boolean;
  type: 'expense';
};
export type CashEntry = {
  id: string;
  member_id: string;
  member_name: string;
  kind: CashKind;
  amount: string;
  original_amount: string;
  date: string;
  note: string;
  confirmed_at: string | null;
  created_at: string;
  type: 'cash';
};
export type PageUnionExpenseEntryCashEntry = {
  items: (ExpenseEntry | CashEntry)[];
  next_cursor: string | null;
};
export type Role = 'admin' | 'employee';
export type MemberResponse = {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  role: Role;
  active: boolean;
  has_joined: boolean;
  is_erased: boolean;
  threshold: string | null;
  effective_threshold: string;
  balance: string;
  is_low_balance: boolean;
  pending_count: number;
  open_cash_request: CashRequestResponse | null;
  created_at: string;
};
export type PageMemberResponse = {
  items: MemberResponse[];
  next_cursor: string | null;
};
export type MemberDetailResponse = {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
  role: Role;
  active: boolean;
  has_joined: boolean;
  is_erased: boolean;
  threshold: string | null;
  effective_threshold: string;
  balance: string;
  is_low_balance: boolean;
  pending_count: number;
  open_cash_request: CashRequestResponse | null;
  created_at: string;
  has_records: boolean;
  deletion_due_at: string | null;
};
export type MemberCreate = {
  id: string;
  name: string;
  email: string;
  phone?: string | null;
  threshold?: string | null;
  role?: Role;
};
export type MemberUpdate = {
  name?: string | null;
  email?: string | null;
  phone?: string | null;
  threshold?: string | null;
  active?: boolean | null;
};
export type MembershipUpdate = {
  name?: string | null;
  email_alerts?: boolean | null;
};
export type PlanStatus = 'trial' | 'active' | 'expired';
export type OrganizationResponse = {
  id: string;
  name: string;
  currency: string;
  default_threshold: string;
  plan_status: PlanStatus;
  trial_ends_at: string;
  trial_days_remaining: number;
  subscription_expires_at: string | null;
  is_closing: boolean;
};
export type OrganizationCreate = {
  id: string;
  name: string;
  default_threshold?: string;
  admin_name?: string | null;
};
export type OrganizationUpdate = {
  name?: string | null;
  default_threshold?: string | null;
};
export type AdminDashboardResponse = {
  total_cash_out: string;
  held_total: string;
  owed_total: string;
  employee_count: number;
  pending_count: number;
  pending_total: string;
  oldest_pending_date: string | null;
  unread_count: number;
};
export type SiteResponse = {
  id: string;
  name: string;
  active: boolean;
};
export type EmployeeDashboardResponse = {
  balance: string;
  recent_expense_ids: string[];
  effective_threshold: string;
  is_low_balance: boolean;
  month_start: string;
  month_assigned_total: string;
  month_expense_total: string;
  open_cash_request: CashRequestResponse | null;
  unread_count: number;
  sites: SiteResponse[];
};
export type Language = 'en' | 'hi';
export type CodeRequest = {
  email: string;
  language?: Language;
};
export type SessionResponse = {
  token: string;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type DeletionStatus = 'open' | 'done';
export type DeletionRequestResponse = {
  id: string;
  member_id: string | null;
  status: DeletionStatus;
  closes_business: boolean;
  requested_at: string;
  due_at: string;
};
export type MembershipResponse = {
  id: string;
  name: string;
  role: Role;
  active: boolean;
  email_alerts: boolean;
  is_last_admin: boolean;
  organization: OrganizationResponse;
  deletion_request: DeletionRequestResponse | null;
};
export type AccountResponse = {
  id: string;
  email: string;
  language: Language;
  memberships: MembershipResponse[];
  deletion_request: DeletionRequestResponse | null;
};
export type AccountUpdate = {
  language: Language;
};
export type NotificationType =
  | 'expense_submitted'
  | 'expense_updated'
  | 'expense_approved'
  | 'expense_rejected'
  | 'expense_reopened'
  | 'expense_withdrawn'
  | 'low_balance'
  | 'cash_assigned'
  | 'cash_returned'
  | 'cash_corrected'
  | 'cash_requested'
  | 'cash_request_declined'
  | 'deletion_requested';
export type NotificationResponse = {
  id: string;
  type: NotificationType;
  ref_id: string;
  read: boolean;
  actor_name: string;
  member_id: string;
  member_name: string;
  amount: string | null;
  category: Category | null;
  reason: string | null;
  created_at: string;
};
export type PageNotificationResponse = {
  items: NotificationResponse[];
  next_cursor: string | null;
};
export type UnreadCountResponse = {
  unread_count: number;
};
export type NotificationsRead = {
  ids?: string[] | null;
};
export type DevicePlatform = 'android' | 'ios';
export type DeviceRegistration = {
  token: string;
  platform: DevicePlatform;
};
export type PageSiteResponse = {
  items: SiteResponse[];
  next_cursor: string | null;
};
export type SiteCreate = {
  id: string;
  name: string;
};
export type SiteUpdate = {
  name?: string | null;
  active?: boolean | null;
};
export type CategoryTotal = {
  total: string;
  excluded_total: string;
  count: number;
  category: Category;
};
export type MemberTotal = {
  total: string;
  excluded_total: string;
  count: number;
  member_id: string;
  member_name: string;
};
export type SiteTotal = {
  total: string;
  excluded_total: string;
  count: number;
  site_id: string;
  site_name: string;
};
export type StatusTotal = {
  status: ExpenseStatus;
  total: string;
  count: number;
};
export type ReportResponse = {
  expense_total: string;
  expense_count: number;
  by_category: CategoryTotal[];
  by_member: MemberTotal[];
  by_site: SiteTotal[];
  by_status: StatusTotal[];
};
export type StatementLine = {
  member_id: string;
  member_name: string;
  opening_balance: string;
  assigned_total: string;
  returned_total: string;
  expense_total: string;
  closing_balance: string;
};
export type StatementResponse = {
  items: StatementLine[];
};
export type DailyTotal = {
  date: string;
  assigned_total: string;
  returned_total: string;
  expense_total: string;
};
export type CalendarResponse = {
  items: DailyTotal[];
};
export type Store = 'app_store' | 'play_store';
export type ReceiptVerification = {
  store: Store;
  receipt: string;
};
export type OperatorContactResponse = {
  email: string;
};
export type PageDeletionRequestResponse = {
  items: DeletionRequestResponse[];
  next_cursor: string | null;
};
export type DeletionRequestCreate = {
  id: string;
  business_name?: string | null;
};
export const {
  useGetHealthQuery,
  useGetReadinessQuery,
  useListExpensesQuery,
  useCreateExpenseMutation,
  useSubmitExpenseMutation,
  useGetExpenseQuery,
  useUpdateExpenseMutation,
  useApproveExpenseMutation,
  useRejectExpenseMutation,
  useReopenExpenseMutation,
  useWithdrawExpenseMutation,
  useListExpenseHistoryQuery,
  useApproveExpensesMutation,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useListCashAssignmentsQuery,
  useCreateCashAssignmentMutation,
  useCreateCashReturnMutation,
  useGetCashAssignmentQuery,
  useCorrectCashAssignmentMutation,
  useConfirmCashAssignmentMutation,
  useCreateCashRequestMutation,
  useDeclineCashRequestMutation,
  useCancelCashRequestMutation,
  useListMemberTimelineQuery,
  useListDayTimelineQuery,
  useListMembersQuery,
  useCreateMemberMutation,
  useGetMemberQuery,
  useUpdateMemberMutation,
  useDeleteMemberMutation,
  useResendInviteMutation,
  useUpdateMembershipMutation,
  useCreateOrganizationMutation,
  useGetOrganizationQuery,
  useUpdateOrganizationMutation,
  useGetAdminDashboardQuery,
  useGetEmployeeDashboardQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRevokeSessionMutation,
  useGetAccountQuery,
  useUpdateAccountMutation,
  useListNotificationsQuery,
  useMarkNotificationsReadMutation,
  useRegisterDeviceMutation,
  useListSitesQuery,
  useCreateSiteMutation,
  useUpdateSiteMutation,
  useGetReportQuery,
  useExportWorkbookQuery,
  useExportBillsQuery,
  useGetStatementQuery,
  useGetCalendarQuery,
  useVerifySubscriptionMutation,
  useGetOperatorContactQuery,
  useListDeletionRequestsQuery,
  useCreateDeletionRequestMutation,
  useCancelDeletionRequestMutation,
} = injectedRtkApi;
