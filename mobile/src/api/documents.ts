import type { CallInput, Route } from '@fruit-auction/contract';
import type { AxiosRequestConfig, AxiosResponseTransformer } from 'axios';
import { call, type InputArgs } from './client';

/** Years of ledger as a PDF, over a slow network. */
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export interface FetchedDocument {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** A refusal arrives as bytes too. It goes back to JSON, so the client can read its code. */
const readReply: AxiosResponseTransformer = (data: ArrayBuffer, headers, status) => {
  const bytes = new Uint8Array(data);
  const [mimeType = ''] = String(headers['content-type']).split(';');
  if (status !== 200) {
    return mimeType === 'application/json' ? JSON.parse(new TextDecoder().decode(bytes)) : null;
  }
  const [, fileName] = /filename="([\w.-]+)"/.exec(String(headers['content-disposition'])) ?? [];
  return fileName && ({ fileName, mimeType, bytes } satisfies FetchedDocument);
};

export async function fetchDocument<R extends Route>(route: R, input: CallInput<R>) {
  const options: AxiosRequestConfig = {
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
    transformResponse: readReply,
  };
  const document: unknown = await call(
    route,
    ...([input, options] as InputArgs<R, AxiosRequestConfig>),
  );
  return document as FetchedDocument;
}
