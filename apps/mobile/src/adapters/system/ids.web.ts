// expo-crypto calls `crypto.randomUUID`, which is missing on plain HTTP, as on a home network.
export { v4 as newId } from 'uuid';
