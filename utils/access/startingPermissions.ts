import type { Permissions, Role } from '../model/people';

export const STARTING_PERMISSIONS: Record<Role, Permissions> = {
  owner: {
    perms: { contacts: 'edit', venues: 'edit', documents: 'edit', timeline: 'edit', tasks: 'edit' },
    canChat: true,
    onMap: true,
    ownTasksOnly: false,
  },
  team: {
    perms: { contacts: 'view', venues: 'view', documents: 'view', timeline: 'view', tasks: 'edit' },
    canChat: true,
    onMap: true,
    ownTasksOnly: false,
  },
  client: {
    perms: { contacts: 'none', venues: 'view', documents: 'view', timeline: 'view', tasks: 'none' },
    canChat: false,
    onMap: false,
    ownTasksOnly: false,
  },
  supplier: {
    perms: { contacts: 'view', venues: 'view', documents: 'view', timeline: 'view', tasks: 'view' },
    canChat: false,
    onMap: false,
    ownTasksOnly: true,
  },
};

export const NO_PERMISSIONS: Permissions = {
  perms: { contacts: 'none', venues: 'none', documents: 'none', timeline: 'none', tasks: 'none' },
  canChat: false,
  onMap: false,
  ownTasksOnly: false,
};
