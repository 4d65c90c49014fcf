export {BillPhotoPager} from './BillPhotoPager';
export {ExpenseChangeNotice} from './ExpenseChangeNotice';
export {describeChange} from './expenseChanges';
export {ExpenseFacts} from './ExpenseFacts';
export {ExpenseSkeleton} from './ExpenseSkeleton';
export {ServerPhoto} from './ServerPhoto';
