export {DraftBadge} from './DraftRow';
export {ExpenseRow} from './ExpenseRow';
export {isExpenseEditable} from './expenseStatus';
export {TimelineList, TimelineRow} from './TimelineList';
export {useDiscardDraft} from './useDiscardDraft';
export {useWithdrawExpense} from './useWithdrawExpense';
