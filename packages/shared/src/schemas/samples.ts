// TODO
export type SampleInput = Record<string, unknown>;
