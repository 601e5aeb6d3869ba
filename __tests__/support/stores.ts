// Records every zustand store, as zustand's testing guide advises, so that tests can reset them.
const actualZustand = jest.requireActual('zustand');
const stores = [];

function createStore(initializer) {
  const store = actualZustand.create(initializer);
  stores.push(store);
  return store;
}

export const zustand = {
  ...actualZustand,
  create: (initializer) => (initializer ? createStore(initializer) : createStore),
};

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
