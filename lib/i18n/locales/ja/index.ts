import diningCard from './diningCard.json';

export const ja = { diningCard };
