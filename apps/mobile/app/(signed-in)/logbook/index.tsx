export { LogbookScreen as default } from '@/modules/flights/logbook/LogbookScreen';
