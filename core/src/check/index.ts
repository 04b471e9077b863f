export { readQuantities, type Quantity } from '../quantities';
export { checkDraft } from './checkDraft';
export { checkMoney } from './lines/checkMoney';
export { suggestLines } from './lines/suggestLines';
export type * from './types';
