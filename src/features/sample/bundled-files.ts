import type { ReadSampleFile, SampleFile } from '@/data/sample/sample-files';
import { readAsset } from '@/platform/assets';

const BUNDLED: Record<SampleFile, number> = {
  'drawing.png': require('../../../assets/sample/drawing.png'),
  'drawing-small.png': require('../../../assets/sample/drawing-small.png'),
  'drawing-vector.pdf': require('../../../assets/sample/drawing-vector.pdf'),
  'isometric.png': require('../../../assets/sample/isometric.png'),
  'isometric-small.png': require('../../../assets/sample/isometric-small.png'),
  'isometric-vector.pdf': require('../../../assets/sample/isometric-vector.pdf'),
  'bead.jpg': require('../../../assets/sample/bead.jpg'),
  'bead-small.jpg': require('../../../assets/sample/bead-small.jpg'),
  'gauge.jpg': require('../../../assets/sample/gauge.jpg'),
  'gauge-small.jpg': require('../../../assets/sample/gauge-small.jpg'),
  'undersize.jpg': require('../../../assets/sample/undersize.jpg'),
  'undersize-small.jpg': require('../../../assets/sample/undersize-small.jpg'),
  'porosity.jpg': require('../../../assets/sample/porosity.jpg'),
  'porosity-small.jpg': require('../../../assets/sample/porosity-small.jpg'),
  'undercut.jpg': require('../../../assets/sample/undercut.jpg'),
  'undercut-small.jpg': require('../../../assets/sample/undercut-small.jpg'),
  'ground.jpg': require('../../../assets/sample/ground.jpg'),
  'ground-small.jpg': require('../../../assets/sample/ground-small.jpg'),
  'repaired.jpg': require('../../../assets/sample/repaired.jpg'),
  'repaired-small.jpg': require('../../../assets/sample/repaired-small.jpg'),
};

export const readBundledFile: ReadSampleFile = (name) => readAsset(BUNDLED[name]);
