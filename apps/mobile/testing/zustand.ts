/** Stands in for zustand in tests, so that every store starts each test in its initial state. */
const zustand = jest.requireActual('zustand');

const stores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

export function create(initializer) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
