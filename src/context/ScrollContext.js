import {createContext} from 'react';

/** `scrollToView(view)` of the enclosing `ScrollBody`, or null outside one. */
export const ScrollContext = createContext(null);
