import type { Actor } from '../context';
import { forbidden } from '../http/errors';

/** Whether the actor sees a mandi from behind the counter: hidden lots and bidders' names. */
export function overseesMandi(actor: Actor, mandiId: string): boolean {
  return actor.role === 'admin' || actor.mandiId === mandiId;
}

export function requireOperatorOf(actor: Actor, mandiId: string): void {
  if (actor.mandiId !== mandiId) throw forbidden("only this mandi's operators can do this");
}
