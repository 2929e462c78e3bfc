import { fetch } from 'expo/fetch';

import type { SpeedTestConfig } from '@/config/app-config';

import { createSpeedTestClient } from './speed-test-client';
import type { SpeedTestServices } from './speed-test-service';

/** Uses `expo/fetch`, because axios buffers whole bodies. */
export function createDeviceSpeedTestServices(config: SpeedTestConfig | null): SpeedTestServices {
  return { speedTestClient: config && createSpeedTestClient(fetch, config) };
}
