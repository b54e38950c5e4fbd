import type { ScreenComponents } from '../routes';

export type QualityRoutes = {
  Tests: undefined;
  Samples: undefined;
  SampleDetail: { sampleId: string };
  Certificates: undefined;
  Certificate: { certificateId: string };
  TestStandards: undefined;
  MixStrength: { mixId: string };
};

export const qualityScreens: Partial<ScreenComponents<QualityRoutes>> = {};
