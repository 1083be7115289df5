import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('../../views', import.meta.url)), cache: true });

export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, data);
}
