import type { ApiServer } from '@drone-pilot/server/http/api-server';
import type { ServerDependencies } from '@drone-pilot/server/server-dependencies';

export const FAKE_CHECKOUT_PATH = '/fake-checkout';

export function registerFakeCheckout(_server: ApiServer, _dependencies: ServerDependencies): void {}
