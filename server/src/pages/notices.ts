import type { Response } from 'express';
import { renderTemplate } from './templates.ts';

export interface PageLink {
  label: string;
  url: string;
}

/** A page that has one message and no form. */
interface Notice {
  title: string;
  message: string;
  /** A symbol ID in public/icons.svg. */
  icon: string;
  tone?: 'success' | 'neutral';
  link?: PageLink;
}

export const APP_LINK: PageLink = { label: 'Open GradDeck', url: 'com.graddeck.app://' };

export function sendNotice(response: Response, status: number, notice: Notice): void {
  response.status(status).send(renderTemplate('notice', notice));
}
