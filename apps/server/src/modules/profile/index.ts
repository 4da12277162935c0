export { profiles, type StoredProfile } from './tables';
export { profileReply } from './reply';
