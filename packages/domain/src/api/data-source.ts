import { z } from 'zod';

/** Each weather, NOTAM and airspace response states whether its data came from a real service. */
export const dataSourceSchema = z.enum(['live', 'sample']);
export type DataSource = z.infer<typeof dataSourceSchema>;

export const SAMPLE_DATA_LABEL = 'Sample data – not for flight';
