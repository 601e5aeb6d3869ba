import diningCard from './diningCard.json';

export const ar = { diningCard };
