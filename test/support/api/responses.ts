import { AxiosError } from 'axios';

import { RawResponse } from './types';

const PAGE_SIZE = 20;

export function buildProblem(status: number, code = 'internal_error') {
  return new RawResponse(status, JSON.stringify({ title: code, status, code, detail: code }));
}

export function buildCaptivePortalPage(status = 200) {
  return new RawResponse(status, '<!doctype html><title>Sign in to Campus Wi-Fi</title>');
}

export function throwNetworkError(): never {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function throwTimeoutError(): never {
  throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}

export function buildPage<Item>(items: Item[], cursor = '0') {
  const endIndex = Number(cursor) + PAGE_SIZE;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
