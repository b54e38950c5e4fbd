// TODO
export type MapService = object;
