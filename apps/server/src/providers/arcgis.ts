import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import type { AirspaceSource, ArcGisLayer } from '../features/airspace/airspace-source';
import { fetchFromArcGis, type WaitForDelay } from './arcgis-request';

interface Service {
  baseUrl: string;
  name: string;
  layerIndex: number;
}

function listFaaServices(...names: string[]): Service[] {
  const baseUrl = 'https://services6.arcgis.com/ssFJjBXIUyZDrSYZ/arcgis/rest/services';
  return names.map((name) => ({ baseUrl, name, layerIndex: 0 }));
}

const SERVICES: Record<ArcGisLayer, Service[]> = {
  // The services with a suffix, such as _V5, are frozen copies with outdated ceilings.
  'facility-map': listFaaServices('FAA_UAS_FacilityMap_Data'),
  'class-airspace': listFaaServices('Class_Airspace'),
  // A prohibited area may be in both services. A lookup reports identical areas once.
  'special-use': listFaaServices('Special_Use_Airspace', 'Prohibited_Areas'),
  'security-restrictions': listFaaServices('DoD_Mar_13'),
  'security-restrictions-part-time': listFaaServices(
    'Part_Time_National_Security_UAS_Flight_Restrictions',
  ),
  stadiums: listFaaServices('Stadiums'),
  'stadium-events': [
    {
      baseUrl: 'https://services1.arcgis.com/n4Ot9Qz0t5espY4s/arcgis/rest/services',
      name: 'SEAMS_Production_View',
      layerIndex: 0,
    },
  ],
  'national-parks': [
    {
      baseUrl: 'https://services1.arcgis.com/fBc8EJBxQRMcHlei/arcgis/rest/services',
      name: 'NPS_Land_Resources_Division_Boundary_and_Tract_Data_Service',
      layerIndex: 2,
    },
  ],
  fria: listFaaServices('FAA_Recognized_Identification_Areas'),
};

/** A charted arc has thousands of vertices. A large page of them times out, and takes much memory. */
const MAX_PAGE_SIZES: Record<ArcGisLayer, number> = {
  'facility-map': 2000,
  'class-airspace': 20,
  'special-use': 20,
  'security-restrictions': 100,
  'security-restrictions-part-time': 100,
  stadiums: 1000,
  'stadium-events': 1000,
  'national-parks': 5,
  fria: 1000,
};

const metadataSchema = z.object({
  maxRecordCount: z.int().positive(),
  objectIdField: z.string().default('OBJECTID'),
  editingInfo: z.object({ dataLastEditDate: z.number().nullish() }).nullish(),
});

const truncationSchema = z.object({ exceededTransferLimit: z.boolean().optional() });
const pageSchema = truncationSchema.extend({
  features: z.array(z.unknown()),
  properties: truncationSchema.nullish(),
});

interface ArcGisOptions {
  /** Replaces the address of every service's publisher. */
  baseUrl?: string;
  waitForDelay?: WaitForDelay;
}

export function createArcGisSource({
  baseUrl,
  waitForDelay = setTimeout,
}: ArcGisOptions = {}): AirspaceSource<ArcGisLayer> {
  function listServiceUrls(layer: ArcGisLayer): string[] {
    return SERVICES[layer].map(
      (service) =>
        `${baseUrl ?? service.baseUrl}/${service.name}/FeatureServer/${service.layerIndex}`,
    );
  }

  async function fetchMetadata(serviceUrl: string): Promise<z.infer<typeof metadataSchema>> {
    return metadataSchema.parse(await fetchFromArcGis(serviceUrl, { f: 'json' }, waitForDelay));
  }

  async function* readService(serviceUrl: string, layer: ArcGisLayer): AsyncGenerator<unknown> {
    const { maxRecordCount, objectIdField } = await fetchMetadata(serviceUrl);
    const query = {
      f: 'geojson',
      where: '1=1',
      outFields: '*',
      outSR: 4326,
      // A cell's properties hold its center, which defines its outline.
      returnGeometry: layer !== 'facility-map',
      orderByFields: objectIdField,
      resultRecordCount: Math.min(maxRecordCount, MAX_PAGE_SIZES[layer]),
    };
    for (let resultOffset = 0; ;) {
      const page = pageSchema.parse(
        await fetchFromArcGis(`${serviceUrl}/query`, { ...query, resultOffset }, waitForDelay),
      );
      yield* page.features;
      if (!page.properties?.exceededTransferLimit && !page.exceededTransferLimit) return;
      if (page.features.length === 0) {
        throw new Error(
          `${serviceUrl} reports more rows but returned none at resultOffset ${resultOffset}`,
        );
      }
      // A page may hold fewer rows than were requested.
      resultOffset += page.features.length;
    }
  }

  return {
    dataSource: 'live',
    async fetchLastEditTime(layer) {
      const metadataList = await Promise.all(listServiceUrls(layer).map(fetchMetadata));
      const editTimesMs = metadataList.map(({ editingInfo }) => editingInfo?.dataLastEditDate);
      return editTimesMs.every((timeMs) => typeof timeMs === 'number')
        ? new Date(Math.max(...editTimesMs))
        : null;
    },
    async *readFeatures(layer) {
      for (const serviceUrl of listServiceUrls(layer)) yield* readService(serviceUrl, layer);
    },
  };
}
