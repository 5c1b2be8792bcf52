export const roles = ['employee', 'superior', 'admin'] as const;
export type Role = (typeof roles)[number];

export interface Viewer {
  id: string;
  orgId: string;
  role: Role;
}

export interface Owner {
  id: string;
  orgId: string;
  superiorId: string | null;
}

/** Only the owner's current superior decides, whatever their role. */
export function canDecideFor(viewer: Viewer, owner: Owner): boolean {
  return viewer.id === owner.superiorId && viewer.id !== owner.id;
}

export function canReadRecordsOf(viewer: Viewer, owner: Owner): boolean {
  if (viewer.orgId !== owner.orgId) return false;
  return viewer.id === owner.id || viewer.role === 'admin' || canDecideFor(viewer, owner);
}

/** Recording leave and giving days back are for the superior and the admins, never for oneself. */
export function canManageLeaveOf(viewer: Viewer, owner: Owner): boolean {
  return viewer.id !== owner.id && canReadRecordsOf(viewer, owner);
}

export function canBeSuperiorOf(candidate: Viewer & { active: boolean }, owner: Owner): boolean {
  return (
    candidate.active &&
    candidate.role !== 'employee' &&
    candidate.orgId === owner.orgId &&
    candidate.id !== owner.id
  );
}
