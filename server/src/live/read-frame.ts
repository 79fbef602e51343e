import { clientFrame, uuid, type ClientFrame, type ServerFrame } from '@fruit-auction/contract';
import { invalidInput } from '../http/errors';

type Rejected = Extract<ServerFrame, { type: 'rejected' }>;

/** The client's frame, or the rejection to send back. */
export function readFrame(text: string): ClientFrame | Rejected {
  let json: { requestId?: unknown } | null;
  try {
    json = JSON.parse(text) as typeof json;
  } catch {
    return { type: 'rejected', ...invalidInput('frame', 'is not JSON').body };
  }
  const { data, error } = clientFrame.safeParse(json);
  if (data) return data;
  const { path, message } = error.issues[0]!;
  return {
    type: 'rejected',
    requestId: uuid.safeParse(json?.requestId).data,
    ...invalidInput(path.join('.') || 'frame', message).body,
  };
}
