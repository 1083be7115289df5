import { expect } from '@playwright/test';
import { getApiUrl } from './apiClient';
import { sendBackOfficeRequest } from './backOffice';

async function listMailedLinks(recipient: string, path: string) {
  const { items } = await sendBackOfficeRequest<{ items: { text: string }[] }>(
    'GET',
    `/dev/mail/${recipient}`,
  );
  return items.flatMap(({ text }) => text.split(/\s/)).filter((word) => word.startsWith(getApiUrl() + path));
}

/** Waits for an e-mail to `recipient` with a link to `path`, and returns the newest such link. */
export async function waitForMailedLink(recipient: string, path: string) {
  await expect.poll(() => listMailedLinks(recipient, path)).not.toHaveLength(0);
  const links = await listMailedLinks(recipient, path);
  return links[links.length - 1];
}
