import { systemRoutes, type Received } from '@fruit-auction/contract';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { learnServerTime } from '@/lib/serverClock';
import { http } from './http';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_AGAIN_MS = 2000;

let watching = false;
let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

function markReachable(): void {
  clearTimeout(nextProbe);
  onlineManager.setOnline(true);
}

function markUnreachable(): void {
  if (!watching) return;
  onlineManager.setOnline(false);
  clearTimeout(nextProbe);
  nextProbe = setTimeout(() => void probeServer(), PROBE_AGAIN_MS * (1 + Math.random()));
}

/** Asks whether the server answers, and keeps asking until it does. One lost reply is not offline. */
export async function probeServer(): Promise<void> {
  if (probing) return;
  probing = true;
  const askedAtMs = Date.now();
  const serverTime = await http
    .get<Received<typeof systemRoutes.health, 'reply'>>(systemRoutes.health.path, {
      timeout: PROBE_TIMEOUT_MS,
    })
    .then(({ data }) => data.serverTime)
    .catch(() => undefined);
  probing = false;
  if (!serverTime) return markUnreachable();
  learnServerTime(serverTime, askedAtMs);
  markReachable();
}

export function watchReachability(): () => void {
  watching = true;
  // The probe above replaces both libraries' own, and NetInfo's would call Google.
  onlineManager.setEventListener(() => undefined);
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) markUnreachable();
    else void probeServer();
  });
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    stopListening();
  };
}
