export type AirspaceSource = object;
