import { useServerMutation } from './useServerMutation.js';
import { useServerQuery } from './useServerQuery.js';

const selectPermissions = response => response.permissions;

/** `filter` is { lockId } or { userId }. */
const usePermissions = (filter, options) =>
  useServerQuery('listPermissions', filter, { select: selectPermissions, ...options });

const useCreatePermissions = () => useServerMutation('createPermissions', 'lists');

const useUpdatePermission = () => useServerMutation('updatePermission', 'lists');

const useRevokePermission = () => useServerMutation('revokePermission', 'lists');

export { useCreatePermissions, usePermissions, useRevokePermission, useUpdatePermission };
