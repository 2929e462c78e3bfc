import type { Services } from '@/runtime/services';

/** Makes `services` those of a build with no `.env`. Call it before the runtime starts. */
export function removeOptionalGroups(services: Services): void {
  services.config = { ...services.config, premium: null, speedTest: null, helpUrl: null };
  services.premiumServices = null;
  services.speedTestClient = null;
}
