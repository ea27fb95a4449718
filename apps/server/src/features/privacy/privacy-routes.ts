import { readFileSync } from 'node:fs';
import { PRIVACY_POLICY_PATH } from '@drone-pilot/domain/api/privacy-policy';
import { marked } from 'marked';
import type { ApiServer } from '../../http/api-server';
import type { ServerDependencies } from '../../server-dependencies';

const PAGE_STYLE = `
  :root { color-scheme: light dark; }
  body { max-width: 44rem; margin: 0 auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: break-word; }
  h1, h2 { line-height: 1.2; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 0.5rem 0.75rem 0.5rem 0; border-bottom: 1px solid #8886; text-align: left; vertical-align: top; }`;

function renderPage(markdown: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy policy · Drone Pilot Checklist</title>
<style>${PAGE_STYLE}</style>
<main>${marked(markdown, { async: false })}</main>
</html>`;
}

export function registerPrivacyRoutes(
  server: ApiServer,
  { settings }: Pick<ServerDependencies, 'settings'>,
): void {
  const policy = readFileSync(settings.privacyPolicyFilePath, 'utf8');
  const page = renderPage(
    `${policy}\n## Contact\n\nSend questions about your data to <${settings.supportEmail}>.`,
  );
  server.get(PRIVACY_POLICY_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page),
  );
}
