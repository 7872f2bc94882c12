import type { Services } from '@/services/types';

import type { ControlName, ControlStore } from './controls';

export interface DevPanelOptions {
  controls: ControlStore;
  controlNames: ControlName[];
  onImportTrial?: () => void;
}

export interface DevEnvironment {
  services: Services;
  /** Null hides the panel. */
  panel: DevPanelOptions | null;
}
