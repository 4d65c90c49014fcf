import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {Category, ExpenseStatus, Role} from '../api/generated';

/** Admins get all five tabs; employees get Home, Calendar and Settings. */
export type TabParamList = {
  Home: undefined;
  ReviewQueue: undefined;
  Calendar: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type PhotoSource = {photoId: string} | {uri: string};

/** The expense form's fields as typed, before validation. */
export interface ExpenseInput {
  amount: string;
  photos: {id: string; uri?: string}[];
  category?: Category;
  date: string;
  siteId: string | null;
  note: string;
}

export type ExpenseFormParams = {restoredInput?: ExpenseInput} & (
  | {mode: 'create'; date?: string}
  | {mode: 'edit' | 'repeat'; expenseId: string}
  | {mode: 'editDraft'; draftId: string}
);

export type RootStackParamList = {
  SignIn: undefined;
  ServerAddress: undefined;
  CreateBusiness: undefined;
  AccessEnded: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  MemberForm: {memberId: string} | {role: Role};
  EmployeeDetail: {memberId: string};
  Admins: undefined;

  AssignCash: {memberId: string; cashRequestId?: string; amount?: string};
  ReturnCash: {memberId: string};
  CashDetail: {cashAssignmentId: string};
  CorrectCash: {cashAssignmentId: string};
  RequestCash: undefined;

  ExpenseForm: ExpenseFormParams;
  ExpenseDetail: {expenseId: string};
  SyncQueue: undefined;

  ExpenseReview: {expenseId: string};
  ExpenseHistory: {expenseId: string};
  DuplicateComparison: {expenseId: string; duplicateId: string};
  PhotoViewer: {photos: PhotoSource[]; initialIndex: number};

  ReportExpenses: {
    title: string;
    from: string;
    to: string;
    statuses: ExpenseStatus[];
    memberId?: string;
    siteId?: string;
    category?: Category;
  };
  Statement: {memberId?: string; from?: string; to?: string};

  Notifications: undefined;
  Subscribe: undefined;
  Profile: undefined;
  BusinessSettings: undefined;
  Sites: undefined;
  DataDeletion: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
