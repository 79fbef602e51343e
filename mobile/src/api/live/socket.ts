import { closeCodes, LIVE_PATH, type ClientFrame, type ServerFrame } from '@fruit-auction/contract';
import { create } from 'zustand';
import { serverUrl } from '@/constants/server';
import { learnServerTime } from '@/lib/serverClock';
import { currentSession } from '@/stores/session';
import { renewTokens } from '../client';
import { probeServer } from '../reachability';

// A dead link can stay silent for minutes. These two notice it within 8 s.
const PING_EVERY_MS = 3000;
const SILENCE_MS = 5000;
const CONNECT_TIMEOUT_MS = 8000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;

export type LinkStatus = 'connecting' | 'live' | 'reconnecting';
export const useLink = create<{ status: LinkStatus }>(() => ({ status: 'connecting' }));

type Timer = ReturnType<typeof setTimeout> | undefined;

const listeners = new Set<(frame: ServerFrame) => void>();
let socket: WebSocket | undefined;
let wanted = false;
let failures = 0;
let lastHeardAtMs = 0;
/** When each unanswered `auth` or `ping` left. Their replies come in order, with the server's time. */
let askedAtMs: number[] = [];
let heartbeat: Timer;
let deadline: Timer;
let retry: Timer;

/** Half of the wait is random, so that a restarted server is not met by everyone at once. */
export function retryDelayMs(failuresSoFar: number): number {
  const ceilingMs = Math.min(FIRST_RETRY_MS * 2 ** failuresSoFar, LONGEST_RETRY_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

export function onFrame(listener: (frame: ServerFrame) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** False if there is no link. Nothing is ever queued for later. */
export function sendFrame(frame: ClientFrame): boolean {
  if (!socket || useLink.getState().status !== 'live') return false;
  socket.send(JSON.stringify(frame));
  return true;
}

function ping(): void {
  if (!sendFrame({ type: 'ping' })) return;
  askedAtMs.push(Date.now());
  deadline ??= setTimeout(drop, SILENCE_MS);
}

function receive(frame: ServerFrame): void {
  lastHeardAtMs = Date.now();
  clearTimeout(deadline);
  deadline = undefined;
  if (frame.type === 'ready' || frame.type === 'pong') {
    learnServerTime(frame.serverTime, askedAtMs.shift() ?? lastHeardAtMs);
  }
  if (frame.type === 'ready') {
    failures = 0;
    heartbeat = setInterval(ping, PING_EVERY_MS);
    useLink.setState({ status: 'live' });
  }
  for (const listener of listeners) listener(frame);
}

function hangUp(): void {
  clearInterval(heartbeat);
  clearTimeout(deadline);
  clearTimeout(retry);
  if (!socket) return;
  // A dead socket may never report its closing, so we stop listening and do not wait for it.
  socket.onopen = socket.onmessage = socket.onclose = null;
  socket.close();
  socket = undefined;
}

function drop(): void {
  hangUp();
  useLink.setState({ status: 'reconnecting' });
  retry = setTimeout(connect, retryDelayMs(failures++));
  void probeServer();
}

function connect(): void {
  hangUp();
  const accessToken = currentSession()?.accessToken;
  if (!accessToken) return;
  const opened = new WebSocket(serverUrl(LIVE_PATH).replace(/^http/, 'ws'));
  socket = opened;
  deadline = setTimeout(drop, CONNECT_TIMEOUT_MS);
  opened.onopen = () => {
    askedAtMs = [Date.now()];
    opened.send(JSON.stringify({ type: 'auth', accessToken } satisfies ClientFrame));
  };
  opened.onmessage = ({ data }) => receive(JSON.parse(data));
  opened.onclose = ({ code }) => {
    drop();
    // If the renewal is lost too, the next try is refused again and comes back here.
    if (code === closeCodes.unauthorised) void renewTokens(accessToken).catch(() => undefined);
  };
}

/** For when the network or the app comes back: tests the link now, or skips the wait for a retry. */
export function checkLink(): void {
  if (!wanted) return;
  if (useLink.getState().status !== 'live') return connect();
  if (Date.now() - lastHeardAtMs < PING_EVERY_MS + SILENCE_MS) return ping();
  // Timers sleep in the background, so the prices on screen may be long out of date.
  useLink.setState({ status: 'reconnecting' });
  connect();
}

/** Keeps the app's one socket open until the returned function is called. */
export function openLink(): () => void {
  wanted = true;
  failures = 0;
  connect();
  return () => {
    wanted = false;
    hangUp();
    useLink.setState({ status: 'connecting' });
  };
}
