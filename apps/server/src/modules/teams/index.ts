export { forgetClosedOperators, leaveEveryOperator } from './erasure';
