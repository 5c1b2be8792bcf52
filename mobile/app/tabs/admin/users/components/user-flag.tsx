import type { User } from '@employee-leave/core/schemas/people';

import { Pill } from '@/components/ui/Pill';

export function userFlag({ active, approver }: User) {
  if (!active) return <Pill tint="soft" label="Deactivated" />;
  return approver ? undefined : <Pill tint="amber" label="No approver" />;
}
