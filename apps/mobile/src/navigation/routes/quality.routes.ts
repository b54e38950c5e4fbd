import { CertificateScreen } from '../../screens/quality/CertificateScreen';
import { CertificatesScreen } from '../../screens/quality/CertificatesScreen';
import { MixStrengthScreen } from '../../screens/quality/MixStrengthScreen';
import { SampleDetailScreen } from '../../screens/quality/SampleDetailScreen';
import { SampleEntryScreen } from '../../screens/quality/SampleEntryScreen';
import { SamplesScreen } from '../../screens/quality/SamplesScreen';
import { TestsScreen } from '../../screens/quality/TestsScreen';
import type { ScreenComponents } from '../routes';

export type QualityRoutes = {
  Tests: undefined;
  Samples: undefined;
  SampleEntry: undefined;
  SampleDetail: { sampleId: string };
  Certificates: undefined;
  Certificate: { certificateId: string };
  MixStrength: { mixId: string };
};

export const qualityScreens: ScreenComponents<QualityRoutes> = {
  Tests: TestsScreen,
  Samples: SamplesScreen,
  SampleEntry: SampleEntryScreen,
  SampleDetail: SampleDetailScreen,
  Certificates: CertificatesScreen,
  Certificate: CertificateScreen,
  MixStrength: MixStrengthScreen,
};
