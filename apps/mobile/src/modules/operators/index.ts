export const InvitationPrompt = () => null;
export const useCompanyTools = () => ({ roster: false as boolean, reservations: false as boolean });
