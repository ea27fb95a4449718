import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { sortBy } from 'remeda';
import { parseRestoreEvent, type LoggedRestoreEvent } from '../../restore-events';

/** Returns the events of the plain or gzipped server logs at `logPaths`, oldest first. */
export async function readRestoreEvents(logPaths: string[]): Promise<LoggedRestoreEvent[]> {
  const events: LoggedRestoreEvent[] = [];
  for (const logPath of logPaths) {
    const fileStream = (await open(logPath)).createReadStream();
    const input = logPath.endsWith('.gz') ? fileStream.pipe(createGunzip()) : fileStream;
    for await (const line of createInterface({ input })) {
      const event = parseRestoreEvent(line);
      if (event) events.push(event);
    }
  }
  return sortBy(events, (event) => event.timestamp);
}
