export { OutboxNotice as RefusedNotice } from '@/modules/sync';
