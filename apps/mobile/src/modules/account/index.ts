export const AccountActions = () => null;
