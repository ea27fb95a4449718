import { awaitAll } from './await-all';
import { applyPulledPage } from './remote-changes';
import { buildPullRequest, type SyncContext } from './sync-context';

/** The next page downloads while the current one is stored. */
export async function pullRemoteChanges(context: SyncContext): Promise<void> {
  const { store, transport } = context;
  const request = await buildPullRequest(context);
  let page = await transport.pullChanges(request);
  while (page.cursor < page.currentVersion) {
    const { epoch, cursor, currentVersion } = page;
    [page] = await awaitAll([
      transport.pullChanges({ ...request, epoch, cursor }),
      applyPulledPage(store, page).then(() =>
        context.onDownloadProgress?.(cursor / currentVersion),
      ),
    ]);
  }
  await applyPulledPage(store, page);
}
