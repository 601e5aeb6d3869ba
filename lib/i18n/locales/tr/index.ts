import diningCard from './diningCard.json';

export const tr = { diningCard };
