import AsyncStorage from "@react-native-async-storage/async-storage";

/** Small settings that outlive a run. */
export const keyValue = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, value: string): Promise<void> => AsyncStorage.setItem(key, value),
};
