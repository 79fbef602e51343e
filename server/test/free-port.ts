import { checkPort } from '../src/commands/listen';

/** For programs that must know their port before they listen. */
export const freePort = () => checkPort('127.0.0.1', 0);
