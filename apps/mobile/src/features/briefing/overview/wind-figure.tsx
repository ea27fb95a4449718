import { getPeakWindKt } from '@drone-pilot/domain/briefing/weather-hazards';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import { formatWindLimit } from '@drone-pilot/domain/fleet/wind-limit';
import { convertWindSpeed } from '@drone-pilot/domain/values/wind-speed';
import type { ReactNode } from 'react';
import {
  FigureNote,
  FigureStatus,
  FigureValue,
  SiteFigure,
  UnknownFigure,
} from '../../../components/briefing/site-figure';
import { useWindUnit } from '../../profile/use-wind-unit';
import type { WeatherState } from '../../weather/use-weather';

export function WindFigure({
  weather,
  drone,
}: {
  weather: WeatherState;
  drone: DroneFields | null;
}): ReactNode {
  const unit = useWindUnit();
  const metar = weather.report?.observation?.metar;
  const peakWindKt = metar ? getPeakWindKt(metar) : null;
  if (!metar || peakWindKt === null) {
    return <UnknownFigure label="Wind" isLoading={weather.isLoading} />;
  }

  const speeds = [metar.windKt, metar.gustKt]
    .filter((speedKt) => speedKt !== null)
    .map((speedKt) => convertWindSpeed(speedKt, unit));
  const limit = drone && formatWindLimit(drone, unit);
  const isOverLimit = peakWindKt > (drone?.maxWindKt ?? Infinity);
  return (
    <SiteFigure label={metar.gustKt === null ? 'Wind, no gusts' : 'Wind / gusts'}>
      <FigureValue
        quantities={[[speeds.join('/'), unit]]}
        color={isOverLimit ? 'danger' : 'text'}
      />
      {isOverLimit && <FigureStatus tone="danger" text={`Over ${limit} limit`} />}
      {weather.isStale && <FigureStatus tone="neutral" text="Stale report" />}
      {limit !== null && !isOverLimit && !weather.isStale && (
        <FigureStatus tone="accent" text={`Within ${limit} limit`} />
      )}
      {limit === null && <FigureStatus tone="neutral" text="Limit unknown" />}
      <FigureNote text={drone?.nickname ?? 'No drone selected'} />
    </SiteFigure>
  );
}
