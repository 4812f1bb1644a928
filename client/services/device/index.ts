import type { DeviceServices } from '../dependencies';
import { camera } from './camera';
import { files } from './files';
import { links } from './links';
import { readDeviceLocale } from './locale';
import { createNetworkMonitor } from './network';
import { photoEncoder } from './photo-encoder';
import { photoLibrary } from './photo-library';
import { sharing } from './sharing';
import { tokenStorage } from './token-storage';

/** Builds the services of a real phone. */
export function createDeviceServices(): DeviceServices {
  return {
    clock: { getNowMs: Date.now },
    locale: readDeviceLocale(),
    tokenStorage,
    network: createNetworkMonitor(),
    links,
    sharing,
    files,
    photoLibrary,
    camera,
    photoEncoder,
  };
}
