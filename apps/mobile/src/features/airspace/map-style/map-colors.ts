const LIGHT_MAP_COLORS = {
  basemap: {
    background: '#E1E7EA',
    land: '#F8F9F8',
    water: '#CCD8DE',
    building: '#DADFE1',
    minorRoad: '#C9D0D3',
    majorRoad: '#AAB5BA',
    runway: '#71848C',
    countyBorder: '#CFD7DA',
    stateBorder: '#71848C',
    label: '#26373E',
  },
  /** From violet to pale blue. Red is reserved for TFRs and green for FRIAs. */
  ceilings: {
    0: '#5A0080',
    50: '#B524D6',
    100: '#8455F0',
    150: '#3F3FD8',
    200: '#1F6FEB',
    250: '#149BF0',
    300: '#22BDEB',
    350: '#6FD5F2',
    400: '#B5E6F7',
  },
  gridMarker: '#1F6FEB',
  tfr: '#D81E12',
  fria: '#12843A',
  restriction: '#C25E00',
  stadium: '#B88A00',
  park: '#6B4423',
  airfield: '#37474F',
  /** Sectional charts draw Class B and D in blue, and Class C and E in magenta. */
  chartBlue: '#0B3D91',
  chartMagenta: '#8E1763',
  marker: '#0F1D22',
  markerHalo: '#FFFFFF',
  devicePosition: '#0A5566',
  unloaded: '#6B7378',
};

export type MapColors = typeof LIGHT_MAP_COLORS;
export type BasemapColors = MapColors['basemap'];

const DARK_MAP_COLORS: MapColors = {
  basemap: {
    background: '#0F181C',
    land: '#1D2B31',
    water: '#070F14',
    building: '#1F2E34',
    minorRoad: '#2E4048',
    majorRoad: '#465B64',
    runway: '#8499A1',
    countyBorder: '#2E4048',
    stateBorder: '#6F858E',
    label: '#D5E1E5',
  },
  ceilings: {
    0: '#FF8AF8',
    50: '#C24DF5',
    100: '#9B6BFF',
    150: '#5F5CFF',
    200: '#2F7DFF',
    250: '#14A0F5',
    300: '#1BB9E0',
    350: '#3C93B0',
    400: '#4A6F82',
  },
  gridMarker: '#2F7DFF',
  tfr: '#FF5A4D',
  fria: '#4ADE70',
  restriction: '#FF9F3D',
  stadium: '#EFD24A',
  park: '#C9A27E',
  airfield: '#C3D0D5',
  chartBlue: '#A8C8FF',
  chartMagenta: '#FF9AD9',
  marker: '#FFFFFF',
  markerHalo: '#0B1316',
  devicePosition: '#6CCBDD',
  unloaded: '#8A9398',
};

export const MAP_COLOR_SCHEMES = { light: LIGHT_MAP_COLORS, dark: DARK_MAP_COLORS };
