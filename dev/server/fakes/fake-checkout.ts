import { PLAN_STATUS_LABELS, planStatusSchema } from '@drone-pilot/domain/company/company';
import { companyTokenSchema } from '@drone-pilot/domain/company/company-protocol';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import type { ApiServer } from '@drone-pilot/server/http/api-server';
import type { ServerDependencies } from '@drone-pilot/server/server-dependencies';
import { z } from 'zod';

export const FAKE_CHECKOUT_PATH = '/fake-checkout';

const BILLING_PERIOD_MS = 30 * DAY_MS;

const querySchema = z.object({
  reference: companyTokenSchema,
  planStatus: planStatusSchema.optional(),
});

/** `reference` has passed `companyTokenSchema`, so it needs no escaping. */
function renderPage(reference: string, message: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fake checkout</title>
<style>
  :root { color-scheme: light dark; font: 17px system-ui; }
  body { max-width: 420px; margin: 32px auto; padding: 0 16px; }
  button { width: 100%; min-height: 48px; margin-top: 12px; font: inherit; }
</style>
<h1>Fake checkout</h1>
<p role="status">${message}</p>
<form>
  <input type="hidden" name="reference" value="${reference}">
  <button name="planStatus" value="active">Pay</button>
  <button name="planStatus" value="pastDue">Mark past due</button>
  <button name="planStatus" value="cancelled">Cancel plan</button>
</form>
</html>`;
}

/** Replaces the maker's website. Each button calls the real plan endpoint, as the website would. */
export function registerFakeCheckout(
  server: ApiServer,
  { settings, clock }: ServerDependencies,
): void {
  server.get(
    FAKE_CHECKOUT_PATH,
    { schema: { querystring: querySchema } },
    async ({ query }, reply) => {
      const { reference, planStatus } = query;
      reply.type('text/html; charset=utf-8');
      if (!planStatus) return renderPage(reference, 'For development. Nothing is charged.');

      const occurredAt = clock.getCurrentTime();
      const planRenewsAt =
        planStatus === 'active' ? new Date(occurredAt.getTime() + BILLING_PERIOD_MS) : null;
      const { statusCode } = await server.inject({
        method: 'POST',
        url: '/internal/company-plan',
        headers: { authorization: `Bearer ${settings.checkoutSecret}` },
        body: { reference, planStatus, planRenewsAt, occurredAt },
      });
      const message =
        statusCode === 200
          ? `Plan status: ${PLAN_STATUS_LABELS[planStatus]}. You can return to the app.`
          : `The plan endpoint answered HTTP ${statusCode}.`;
      return renderPage(reference, message);
    },
  );
}
