import { createContext } from 'react';

/** Lets an empty date picker open on today. The shell provides the clock port's `getTime`. */
export const CurrentTimeContext = createContext<() => number>(() => {
  throw new Error('CurrentTimeContext has no provider');
});
