import {createContext} from 'react';

export const IsConfirmOpenContext = createContext(false);
