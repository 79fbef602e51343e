import { createContext } from 'react';

/** Tab screens have no Back, and the tab bar already keeps clear of the home bar. */
export const InTabsContext = createContext(false);
