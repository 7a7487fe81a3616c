type PermissionQuery = () => Promise<{ granted: boolean }>;

export function createPermissionMethods(
  getPermission: PermissionQuery,
  promptForPermission: PermissionQuery,
) {
  const hasPermission = async () => (await getPermission()).granted;
  return {
    hasPermission,
    // An Android request can pause the activity even when granted, which the app would handle as a resume.
    requestPermission: async () => (await hasPermission()) || (await promptForPermission()).granted,
  };
}
