import { createContext } from 'react';

import type { DeviceServices } from '../services/device/types';
import { useRequiredContext } from './useRequiredContext';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
