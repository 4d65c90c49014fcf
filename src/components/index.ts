export {Avatar, CategoryIcon, IconAvatar} from './basics/Avatar';
export {Badge, StatusBadge} from './basics/Badge';
export {Button, type Action} from './basics/Button';
export {ButtonRow} from './basics/ButtonRow';
export {Card} from './basics/Card';
export {Divider} from './basics/Divider';
export {Icon, type IconName} from './basics/Icon';
export {IconButton} from './basics/IconButton';
export {ProgressBar} from './basics/ProgressBar';
export {Text} from './basics/Text';
export {TextLink} from './basics/TextLink';
export {Touchable} from './basics/Touchable';
export {useIsLargeText} from './basics/useIsLargeText';
export {useIsShortWindow} from './basics/useIsShortWindow';
export {useSingleFlight} from './basics/useSingleFlight';

export {Banner, OfflineBanner} from './feedback/Banner';
export {EmptyState} from './feedback/EmptyState';
export {
  QueryPlaceholder,
  QueryState,
  StaleDataBanner,
  type LoadState,
} from './feedback/QueryState';
export {
  CardSkeleton,
  RowsSkeleton,
  SkeletonBlock,
  SkeletonGroup,
} from './feedback/Skeleton';

export {AmountField} from './fields/AmountField';
export {EmployeeSearch, MIN_SEARCHABLE_COUNT} from './fields/EmployeeSearch';
export {FieldError} from './fields/FieldError';
export {Input} from './fields/Input';
export {NoteField} from './fields/NoteField';
export {DateField, SelectField} from './fields/PickerFields';
export {TextField} from './fields/TextField';
export type {FieldProps} from './fields/types';
export {useConfirmDiscard, useDiscardGuard} from './fields/useDiscardGuard';

export {FormScreen} from './layout/FormScreen';
export {
  PagedList,
  type PagedListRef,
  type PagedLoadState,
} from './layout/PagedList';
export {Screen} from './layout/Screen';
export {ScreenPlaceholder} from './layout/ScreenPlaceholder';
export {StackHeader} from './layout/StackHeader';
export {TabHeader} from './layout/TabHeader';

export {Amount} from './money/Amount';
export {BalanceCard} from './money/BalanceCard';
export {LargeAmount} from './money/LargeAmount';
export {StatRow, type Stat} from './money/StatRow';

export type {ConfirmOptions} from './overlays/ConfirmDialog';
export {ConfirmProvider, useConfirm} from './overlays/ConfirmProvider';
export {Sheet, type SheetControlProps} from './overlays/Sheet';
export {ToastProvider, useToast} from './overlays/ToastProvider';

export type {DayDetails} from './pickers/CalendarDay';
export {ChoiceChips} from './pickers/ChoiceChips';

export {FilterBar, FilterPill} from './pickers/FilterPill';
export {MonthCalendar} from './pickers/MonthCalendar';
export {MonthPicker} from './pickers/MonthPicker';
export {OptionRow, OptionSheet, type Option} from './pickers/OptionSheet';

export {DetailRow, SettingsRow, SwitchRow} from './rows/DetailRow';
export {ListRow, type ListRowProps} from './rows/ListRow';
export {RowGroup} from './rows/RowGroup';
export {SectionHeader} from './rows/SectionHeader';
export {SwipeableRow, type SwipeAction} from './rows/SwipeableRow';
