export {isUnconfirmed, useConfirmReceipt} from './cashReceipt';
export {DraftBadge} from './DraftRow';
export {ExpenseRow} from './ExpenseRow';
export {isCountedAsSpent, isExpenseEditable} from './expenseStatus';
export {TimelineList, TimelineRow} from './TimelineList';
export {useDiscardDraft} from './useDiscardDraft';
export {useWithdrawExpense} from './useWithdrawExpense';
