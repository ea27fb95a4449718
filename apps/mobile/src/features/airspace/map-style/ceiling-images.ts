import ceiling0 from '../../../../assets/map/ceiling-0.png';
import ceiling50 from '../../../../assets/map/ceiling-50.png';
import ceiling100 from '../../../../assets/map/ceiling-100.png';
import ceiling150 from '../../../../assets/map/ceiling-150.png';
import ceiling200 from '../../../../assets/map/ceiling-200.png';
import ceiling250 from '../../../../assets/map/ceiling-250.png';
import ceiling300 from '../../../../assets/map/ceiling-300.png';
import ceiling350 from '../../../../assets/map/ceiling-350.png';
import ceiling400 from '../../../../assets/map/ceiling-400.png';

export const CEILING_IMAGE_PIXEL_RATIO = 3;

/** The output of scripts/generate-ceiling-images.ts, by style image ID. */
export const CEILING_IMAGES: Record<string, { source: number }> = {
  'ceiling-0': { source: ceiling0 },
  'ceiling-50': { source: ceiling50 },
  'ceiling-100': { source: ceiling100 },
  'ceiling-150': { source: ceiling150 },
  'ceiling-200': { source: ceiling200 },
  'ceiling-250': { source: ceiling250 },
  'ceiling-300': { source: ceiling300 },
  'ceiling-350': { source: ceiling350 },
  'ceiling-400': { source: ceiling400 },
};
