import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named store is SQLite on both platforms. On iOS the default store rewrites one manifest file
// on every write, which gets slower as the upload queue grows.
const keyValueStore = createAsyncStorage('yardkey');

export { keyValueStore };
