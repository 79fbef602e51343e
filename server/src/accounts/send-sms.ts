import { fillTemplate } from '@fruit-auction/contract';
import type { SmsSettings, SmsValues } from './settings';

const TIMEOUT_MS = 10_000;

const escapeJson = (text: string) => JSON.stringify(text).slice(1, -1);

/** Escapes each value for where it lands, so that none can add a parameter or a field. */
function fillRequest(template: string, values: SmsValues, escape: (text: string) => string) {
  const escaped = Object.entries(values).map(([slot, value]) => [slot, escape(value)]);
  return fillTemplate(template, Object.fromEntries(escaped));
}

export async function sendCodeBySms(sms: SmsSettings, phone: string, code: string) {
  const values: SmsValues = {
    to: phone,
    toDigits: phone.slice(1),
    toLocal: phone.slice(-10),
    text: fillTemplate(sms.text, { code }),
    code,
    entityId: sms.entityId,
    templateId: sms.templateId,
  };
  const isJson = /^\s*[[{]/.test(sms.body ?? '');
  const contentType = isJson ? 'application/json' : 'application/x-www-form-urlencoded';
  const response = await fetch(fillRequest(sms.url, values, encodeURIComponent), {
    method: sms.body ? 'POST' : 'GET',
    headers: { ...(sms.body && { 'content-type': contentType }), ...sms.headers },
    body: sms.body && fillRequest(sms.body, values, isJson ? escapeJson : encodeURIComponent),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const reply = await response.text();
  if (!response.ok || !reply.includes(sms.successText ?? ''))
    throw Object.assign(new Error('the gateway refused'), { responseCode: response.status });
}
