export const useWaitingDocuments = () => {};
