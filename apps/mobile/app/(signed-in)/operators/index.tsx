export { OperatorsScreen as default } from '@/modules/operators/OperatorsScreen';
