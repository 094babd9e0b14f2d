import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';
import { policiesFor, type Policy } from './policy-texts';

const STYLE = `
  body { max-width: 40rem; margin: 0 auto; padding: 2rem 1.5rem; background: #000; color: #d9d9d9;
    font: 1rem/1.5 system-ui, sans-serif; }
  h1, h2 { color: #fff; line-height: 1.2; }
  h2 { margin: 1.75rem 0 0; font-size: 1.2rem; }
  p { margin: 0.5rem 0; }
  header { color: #c084fc; }`;

/** Settings are quoted in the text. */
const escape = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function page({ title, sections }: Policy): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>${title} · Nursing Interview Practice</title>
<style>${STYLE}</style>
<header>Nursing Interview Practice</header>
<main>
<h1>${title}</h1>
${sections.map((section) => `<h2>${section.title}</h2>\n<p>${escape(section.body)}</p>`).join('\n')}
</main>
</html>`;
}

export async function policyRoutes(
  app: FastifyInstance,
  { settings }: { settings: Settings },
): Promise<void> {
  for (const [route, policy] of Object.entries(policiesFor(settings)))
    app.get(route, async (_request, reply) => reply.type('text/html; charset=utf-8').send(page(policy)));
}
