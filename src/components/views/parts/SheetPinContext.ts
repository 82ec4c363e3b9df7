import { createContext } from 'react';

/** Whether the enclosing sheet refuses a pull and a tap outside. */
export const SheetPinContext = createContext(false);
