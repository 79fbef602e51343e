import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import type { StatusTone } from '@/constants/tones';

/** One event reaches us as a price, a standing and a notice, and should be felt once. */
const SAME_EVENT_MS = 500;

const patterns: Record<StatusTone, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  danger: NotificationFeedbackType.Error,
  warning: NotificationFeedbackType.Warning,
  neutral: NotificationFeedbackType.Warning,
};

let last: { tone: StatusTone; atMs: number } | undefined;

export function buzz(tone: StatusTone): void {
  if (last?.tone === tone && Math.abs(Date.now() - last.atMs) < SAME_EVENT_MS) return;
  last = { tone, atMs: Date.now() };
  void notificationAsync(patterns[tone]).catch(() => undefined);
}
