import { html, type Html } from '../printing/html';
import { formatCount } from '../values/text';
import { formatCalendarDate } from '../values/time';
import {
  describeBatteryUsage,
  getLimitWarning,
  type BatteryWithStatistics,
} from './battery-statistics';

function renderBattery(battery: BatteryWithStatistics): Html {
  const { name, serial, startingCycleCount, lastUseDate } = battery;
  return html`<tr>
    <th>${name}</th>
    <td>${serial}</td>
    <td class="nowrap">${describeBatteryUsage(battery)}</td>
    <td class="nowrap">${lastUseDate && `Last used ${formatCalendarDate(lastUseDate)}`}</td>
    <td style="width: 35%">
      ${getLimitWarning(battery) ?? formatCount(startingCycleCount, 'starting cycle')}
    </td>
  </tr>`;
}

export function renderBatteryTable(batteries: BatteryWithStatistics[]): Html {
  return html`<h2>Batteries</h2>
    <table>
      ${batteries.map(renderBattery)}
    </table>
    <p class="muted">
      Logged flights on any aircraft. They are not the battery's own cycle count.
    </p>`;
}
