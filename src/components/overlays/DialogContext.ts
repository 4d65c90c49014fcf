import {createContext} from 'react';

import type {ConfirmDialogProps} from './ConfirmDialog';

/** The open confirm dialog, if any. */
export const DialogContext = createContext<ConfirmDialogProps | null>(null);
