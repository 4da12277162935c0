import type { Profile } from '@tandem/core/api/profile';
import { planState } from '@tandem/core/plan';
import type { StoredProfile } from './tables';

export function profileReply(stored: StoredProfile, now: Date): Profile {
  return { ...stored, planState: planState(stored, now), serverTime: now.toISOString() };
}
