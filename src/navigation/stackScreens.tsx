import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {MembershipResponse} from '../api';
import {AdminsScreen} from '../screens/admin/AdminsScreen';
import {EmployeeDetailScreen} from '../screens/admin/EmployeeDetailScreen';
import {MemberFormScreen} from '../screens/admin/MemberFormScreen';
import {AccessEndedScreen} from '../screens/auth/AccessEndedScreen';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {ServerAddressScreen} from '../screens/auth/ServerAddressScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {AssignCashScreen} from '../screens/cash/AssignCashScreen';
import {CashDetailScreen} from '../screens/cash/CashDetailScreen';
import {CorrectCashScreen} from '../screens/cash/CorrectCashScreen';
import {RequestCashScreen} from '../screens/cash/RequestCashScreen';
import {ReturnCashScreen} from '../screens/cash/ReturnCashScreen';
import {SyncQueueScreen} from '../screens/employee/SyncQueueScreen';
import {ExpenseDetailScreen} from '../screens/expense/ExpenseDetailScreen';
import {ExpenseFormScreen} from '../screens/expense/ExpenseFormScreen';
import {ExpenseHistoryScreen} from '../screens/expense/ExpenseHistoryScreen';
import {PhotoViewerScreen} from '../screens/expense/PhotoViewerScreen';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {ReportExpensesScreen} from '../screens/reports/ReportExpensesScreen';
import {StatementScreen} from '../screens/reports/StatementScreen';
import {DuplicateComparisonScreen} from '../screens/review/DuplicateComparisonScreen';
import {ExpenseReviewScreen} from '../screens/review/ExpenseReviewScreen';
import {BusinessSettingsScreen} from '../screens/settings/BusinessSettingsScreen';
import {DataDeletionScreen} from '../screens/settings/DataDeletionScreen';
import {ProfileScreen} from '../screens/settings/ProfileScreen';
import {SitesScreen} from '../screens/settings/SitesScreen';
import {SubscribeScreen} from '../screens/settings/SubscribeScreen';
import {TabNavigator} from './TabNavigator';
import type {RootStackParamList} from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const signedOutScreens = (
  <>
    <Stack.Screen
      name="SignIn"
      component={SignInScreen}
      options={{headerShown: false}}
    />
    <Stack.Screen name="ServerAddress" component={ServerAddressScreen} />
  </>
);

const accountScreens = (
  <>
    <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </>
);

const adminScreens = (
  <>
    <Stack.Screen name="MemberForm" component={MemberFormScreen} />
    <Stack.Screen name="EmployeeDetail" component={EmployeeDetailScreen} />
    <Stack.Screen name="Admins" component={AdminsScreen} />
    <Stack.Screen name="AssignCash" component={AssignCashScreen} />
    <Stack.Screen name="ReturnCash" component={ReturnCashScreen} />
    <Stack.Screen name="CorrectCash" component={CorrectCashScreen} />
    <Stack.Screen name="ExpenseReview" component={ExpenseReviewScreen} />
    <Stack.Screen
      name="DuplicateComparison"
      component={DuplicateComparisonScreen}
    />
    <Stack.Screen name="ReportExpenses" component={ReportExpensesScreen} />
    <Stack.Screen name="Subscribe" component={SubscribeScreen} />
    <Stack.Screen name="BusinessSettings" component={BusinessSettingsScreen} />
    <Stack.Screen name="Sites" component={SitesScreen} />
  </>
);

const employeeScreens = (
  <>
    <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
    <Stack.Screen name="RequestCash" component={RequestCashScreen} />
  </>
);

const memberScreens = (
  <>
    <Stack.Screen name="CashDetail" component={CashDetailScreen} />
    <Stack.Screen name="ExpenseDetail" component={ExpenseDetailScreen} />
    <Stack.Screen name="ExpenseHistory" component={ExpenseHistoryScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // From iOS 26 a swipe anywhere goes back, which would take over paging and panning.
      options={{headerShown: false, animation: 'fade', gestureEnabled: false}}
    />
  </>
);

/** The first screen of each result is the one that opens. */
export function getSignedInScreens(
  membership: MembershipResponse | undefined,
): ReactElement {
  if (!membership) {
    return accountScreens;
  }
  if (!membership.active) {
    return (
      <>
        <Stack.Screen name="AccessEnded" component={AccessEndedScreen} />
        {accountScreens}
      </>
    );
  }
  return (
    <>
      <Stack.Screen
        name="Tabs"
        component={TabNavigator}
        options={{headerShown: false}}
      />
      {membership.role === 'admin' ? adminScreens : employeeScreens}
      {memberScreens}
      {accountScreens}
    </>
  );
}
