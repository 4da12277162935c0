export { LogbookScreen as default } from '@/modules/flights/LogbookScreen';
