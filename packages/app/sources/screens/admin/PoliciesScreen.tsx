export const PoliciesScreen = (): null => null;
