export type TfrSource = object;
