import diningCard from './diningCard.json';

export const fr = { diningCard };
