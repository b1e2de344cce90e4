import { useNavigation } from 'expo-router';

/** Wraps navigation that follows a response, so that it is skipped if the user has left the screen meanwhile. */
export function useFocusedCallback(callback: () => void): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      callback();
    }
  };
}
