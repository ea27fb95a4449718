import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MaxHeightFigure } from '../../../components/briefing/max-height-figure';
import { createThemedStyles, SPACING } from '../../../ui/theme';
import { useWeather } from '../../weather/use-weather';
import { DaylightFigure } from './daylight-figure';
import { SkyFigure } from './sky-figure';
import { WindFigure } from './wind-figure';

const MIN_CELL_WIDTH = 140;

function Cell({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const minWidth = MIN_CELL_WIDTH * Math.min(fontScale, 2);
  return <View style={[useStyles().cell, { minWidth }]}>{children}</View>;
}

/** The maximum height, and for a flight now, the wind, the sky and the daylight. */
export function SiteFigures({
  briefing,
  drone,
}: {
  briefing: Briefing;
  drone: DroneFields | null;
}): ReactNode {
  const styles = useStyles();
  const weather = useWeather(briefing.position);
  return (
    <View style={styles.grid}>
      <Cell>
        <MaxHeightFigure briefing={briefing} />
      </Cell>
      {!briefing.window && (
        <>
          <Cell>
            <WindFigure weather={weather} drone={drone} />
          </Cell>
          <Cell>
            <SkyFigure weather={weather} />
          </Cell>
          <Cell>
            <DaylightFigure position={briefing.position} />
          </Cell>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The gaps show the background as rules.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingBottom: 1,
    backgroundColor: colors.rule,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
  },
}));
