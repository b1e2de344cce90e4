import { useParcels } from '@/hooks/useParcels';
import { useProfileSync } from '@/hooks/useProfile';
import { usePush } from '@/hooks/usePush';

/** Keeps the user's own data current in every role, so that staff also have their pickup codes offline. */
export function SessionSync(): null {
  useProfileSync();
  useParcels();
  usePush();
  return null;
}
