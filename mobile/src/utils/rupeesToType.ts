import { plainRupees } from '@fruit-auction/contract';

/** An amount as a person would type it into a field: `410`, or `410.50`. */
export const rupeesToType = (paise: number) => plainRupees(paise).replace(/\.00$/, '');
