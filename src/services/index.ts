import type { PhotoPicker } from './photoPicker';
import type { Repository } from './repository';
import type { Sharer } from './sharer';
import type { Speaker } from './speaker';
import type { Clock, Device, RandomSource } from './system';

/** Everything that an entry point hands to `App`. */
export interface Services {
  repository: Repository;
  speaker: Speaker;
  sharer: Sharer;
  photoPicker: PhotoPicker;
  clock: Clock;
  random: RandomSource;
  device: Device;
}
