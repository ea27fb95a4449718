export type NotamSource = object;
