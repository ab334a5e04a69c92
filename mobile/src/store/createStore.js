import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore } from 'redux-persist';
import { features } from '../features';
import { signedIn, signedOut } from '../features/auth/sessionSlice';

// Settings are user data: a format change must increment this and add a redux-persist migration.
const FORMAT_VERSION = 1;

const featureReducer = combineReducers(
  Object.fromEntries(
    features.flatMap((feature) => feature.slices ?? []).map(({ name, reducer }) => [name, reducer]),
  ),
);

const isAccountChange = (state, action) =>
  signedOut.match(action) ||
  (signedIn.match(action) && action.payload.userId !== state.session.userId);

// Only `display` outlives an account, so that the sign-in screen keeps its language.
const rootReducer = (state, action) =>
  featureReducer(isAccountChange(state, action) ? { display: state.display } : state, action);

export const createStore = (storage) => {
  // With a timeout, a slow read would start from empty state and overwrite the stored settings.
  const persistConfig = { key: 'settings', version: FORMAT_VERSION, storage, timeout: 0 };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: { ignoredActions: [PERSIST] } }),
  });
  return { store, persistor: persistStore(store) };
};
